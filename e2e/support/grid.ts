export const block = (page, { id }) => page.getByTestId(`block-${id}`);

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where the grid has a day and a time, given in hours, on the screen. */
export async function pointAt(page, day, hours) {
  const [{ x }, first, second] = await Promise.all([
    centreOf(page.getByTestId(`free-${day}`)),
    page.getByTestId("hour-0").boundingBox(),
    page.getByTestId("hour-1").boundingBox(),
  ]);
  return { x, y: first.y + hours * (second.y - first.y) };
}

export const mouseOf = (page) => ({
  async down({ x, y }) {
    await page.mouse.move(x, y);
    await page.mouse.down();
  },
  move: ({ x, y }) => page.mouse.move(x, y, { steps: 8 }),
  up: () => page.mouse.up(),
});

/** Real touch input, which the browser also scrolls with. The page needs `hasTouch`. */
export async function fingerOf(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  let last;
  return {
    down: (point) => send("touchStart", (last = point)),
    async move(to) {
      for (let step = 1; step <= 8; step++) {
        await send("touchMove", { x: last.x + ((to.x - last.x) * step) / 8, y: last.y + ((to.y - last.y) * step) / 8 });
      }
      last = to;
    },
    up: () => send("touchEnd"),
  };
}

/** Holds a block just below its top until it lifts, and carries it so that it starts at a day and time. */
export async function carry(page, pointer, job, day, hours) {
  const { x, y, width } = await block(page, job).first().boundingBox();
  const target = await pointAt(page, day, hours);
  await pointer.down({ x: x + width / 2, y: y + 8 });
  await page
    .getByTestId(/^lifted/)
    .first()
    .waitFor();
  await pointer.move({ x: target.x, y: target.y + 8 });
}

export async function drop(page, pointer, job, day, hours) {
  await carry(page, pointer, job, day, hours);
  await pointer.up();
}

/** With the page's clock stopped, so that on a slow machine it cannot turn into a hold. */
export async function swipe(page, pointer, from, { x = 0, y = 0 }) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await pointer.down(from);
  await pointer.move({ x: from.x + x, y: from.y + y });
  await pointer.up();
  await page.clock.resume();
}
