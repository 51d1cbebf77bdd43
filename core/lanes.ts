import type { Span } from "./spans";

/** Spans that overlap, directly or through others, and so share the width of a column. */
export interface Cluster<Item> {
  /** As many as overlap at the busiest moment. */
  lanes: number;
  /** In order of their starts. */
  members: { item: Item; lane: number }[];
}

/** Gives each span the leftmost lane that is free at its start. Of two that start together, the longer goes first. */
export function packLanes<Item extends Span>(items: readonly Item[]): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  let laneEnds: number[] = [];
  for (const item of [...items].sort((a, b) => a.start - b.start || b.end - a.end)) {
    let cluster = clusters.at(-1);
    if (!cluster || laneEnds.every((end) => end <= item.start)) {
      cluster = { lanes: 0, members: [] };
      clusters.push(cluster);
      laneEnds = [];
    }
    const freeLane = laneEnds.findIndex((end) => end <= item.start);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = item.end;
    cluster.members.push({ item, lane });
    cluster.lanes = laneEnds.length;
  }
  return clusters;
}

/** Spans that found no lane, shown as one count. */
export interface Bundle<Item> extends Span {
  items: Item[];
}

/**
 * Gathers spans, given in order of their starts, into bundles that never overlap and together cover them all.
 * Each is in one bundle, which it joins if it starts less than `reach` after the bundle does.
 */
export function bundle<Item extends Span>(items: readonly Item[], reach: number): Bundle<Item>[] {
  const bundles: Bundle<Item>[] = [];
  for (const item of items) {
    const last = bundles.at(-1);
    const end = Math.max(last?.end ?? item.end, item.end);
    if (last && item.start < Math.min(last.end, last.start + reach)) {
      last.items.push(item);
      last.end = end;
    } else {
      if (last) last.end = Math.min(last.end, item.start);
      bundles.push({ start: item.start, end, items: [item] });
    }
  }
  return bundles;
}
