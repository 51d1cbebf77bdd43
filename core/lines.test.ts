import { describe, expect, test } from "vitest";

import { alikeLines, lineFor, withCount, withPackage } from "./lines";
import { servicesSummary } from "./names";
import { packagesWithout } from "./packages";
import { repricedTo, totalsOf } from "./totals";

const oil = { id: "oil", name: "Oil", priceMinor: 4000, durationMin: 30 };
const tyre = { id: "tyre", name: "Tyre", priceMinor: 2500, durationMin: 45 };
const lines = [oil, tyre].map(lineFor);

describe("totals", () => {
  test("are the sums of the lines, less the discount", () => {
    expect(totalsOf(lines, 500)).toEqual({ totalMinor: 6000, durationMin: 75 });
  });

  test("a discount above the sum gives 0", () => expect(totalsOf(lines, 9000).totalMinor).toBe(0));

  test("a lower final price is a discount, and a higher one goes on the last line", () => {
    expect(repricedTo(lines, 6000)).toEqual({ items: lines, discountMinor: 500 });
    expect(repricedTo(lines, 7000)).toEqual({ items: [lines[0], { ...lines[1], priceMinor: 3000 }], discountMinor: 0 });
  });
});

describe("picking services", () => {
  test("a further line takes this booking's figures and the catalogue's name", () => {
    const stored = { id: "line", serviceId: "tyre", nameSnapshot: "Old name", priceMinor: 2000, durationMin: 10 };
    expect(withCount([stored], tyre, 2)).toEqual([stored, { ...stored, id: undefined, nameSnapshot: "Tyre" }]);
  });

  test("a lower count drops the latest lines and leaves the others in order", () => {
    const picked = [{ ...lineFor(tyre), id: "first" }, lineFor(oil), lineFor(tyre)];
    expect(withCount(picked, tyre, 1)).toEqual(picked.slice(0, 2));
    expect(withCount(picked, tyre, 0)).toEqual([lineFor(oil)]);
  });

  test("a package tops a picked service up to its own count, and never down", () => {
    const picked = [tyre, oil, oil].map(lineFor);
    expect(servicesSummary(withPackage(picked, [oil, tyre, tyre, tyre, tyre]))).toBe("Tyre × 4, Oil × 2");
  });

  test("lines are alike only when they read the same", () => {
    const groups = alikeLines([lineFor(tyre), lineFor(oil), lineFor(tyre), { ...lineFor(tyre), priceMinor: 0 }]);
    expect(groups.map(({ length }) => length)).toEqual([2, 1, 1]);
  });
});

test("a deleted service shrinks its packages, and empties those that had nothing else", () => {
  const [mixed, only, other] = [["oil", "tyre"], ["tyre", "tyre"], ["oil"]].map((serviceIds) => ({ serviceIds }));
  expect(packagesWithout([mixed, only, other], "tyre")).toEqual({ shrunk: [mixed], emptied: [only] });
});
