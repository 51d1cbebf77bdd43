import { expect } from "vitest";

/** A long list draws only what is near the screen, so its end is reached a screenful at a time. */
export const scrollTo = (page, text) =>
  expect
    .poll(
      async () => {
        await page.mouse.move(195, 400);
        await page.mouse.wheel(0, 700);
        return page.getByText(text).count();
      },
      { timeout: 60_000 },
    )
    .toBeGreaterThan(0);
