import { BUSINESS } from "@/server/testing/api";
import { startDrag } from "./drag";
import { HOUR_HEIGHT } from "./geometry";
import { createScroller } from "./scroller";

test("a drag asks for a render only when the snapped time changes", () => {
  const job = { start: "2030-07-01T07:00:00.000Z", durationMin: 60 };
  const board = { business: BUSINESS, columns: [], columnWidth: 300, scroller: createScroller() };
  const grip = { job, day: "2030-07-01", x: 100, y: 600, absoluteY: 300 };
  const starts = [];

  const drag = startDrag(board, grip, ({ start }) => starts.push(new Date(start).toISOString().slice(11, 16)));
  for (let points = 1; points <= HOUR_HEIGHT; points++) drag.follow({ ...grip, absoluteY: grip.absoluteY + points });
  drag.stop();

  expect(starts).toEqual(["07:00", "07:15", "07:30", "07:45", "08:00"]);
});
