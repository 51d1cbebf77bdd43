import fc from "fast-check";
import { expect, test } from "vitest";

import { bundle, packLanes } from "./lanes";
import { overlaps } from "./spans";

const spans = fc.array(
  fc.tuple(fc.nat(100), fc.integer({ min: 1, max: 20 })).map(([start, length]) => ({ start, end: start + length })),
  { maxLength: 30, size: "max" },
);

const countAt = (items, moment) => items.filter(({ start, end }) => start <= moment && moment < end).length;

test("a job that starts as another ends takes the same lane, with the whole width", () => {
  const clusters = packLanes([
    { start: 10, end: 11 },
    { start: 9, end: 10 },
  ]);
  expect(clusters.map(({ lanes }) => lanes)).toEqual([1, 1]);
});

test("every span gets a lane, and overlapping spans get different lanes of one cluster", () => {
  fc.assert(
    fc.property(spans, (items) => {
      const placed = packLanes(items).flatMap(({ members }, cluster) => members.map((one) => ({ ...one, cluster })));
      expect(placed).toHaveLength(items.length);
      expect(items.every((item) => placed.some((one) => one.item === item))).toBe(true);
      for (const a of placed) {
        const neighbours = placed.filter((b) => b !== a && overlaps(a.item, b.item));
        expect(neighbours.every((b) => b.cluster === a.cluster && b.lane !== a.lane)).toBe(true);
      }
    }),
    { seed: 45, numRuns: 300 },
  );
});

test("a cluster has as many lanes as its busiest moment needs, and no more", () => {
  fc.assert(
    fc.property(spans, (items) => {
      for (const { lanes, members } of packLanes(items)) {
        expect(lanes).toBe(Math.max(...members.map(({ item }) => countAt(items, item.start))));
        expect(members.every(({ lane }) => lane < lanes)).toBe(true);
      }
    }),
    { seed: 46, numRuns: 300 },
  );
});

test("bundles count each span once, and cover the spans' time exactly once", () => {
  fc.assert(
    fc.property(spans, fc.integer({ min: 1, max: 30 }), (items, reach) => {
      const inOrder = items.toSorted((a, b) => a.start - b.start);
      const bundles = bundle(inOrder, reach);
      expect(bundles.flatMap((group) => group.items)).toEqual(inOrder);
      for (let moment = 0; moment < 120; moment++) {
        expect(countAt(bundles, moment)).toBe(Math.min(1, countAt(items, moment)));
      }
    }),
    { seed: 47, numRuns: 200 },
  );
});
