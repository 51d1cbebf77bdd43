import type { DayAgenda, Piece } from "./agenda";
import { bundle, packLanes, type Cluster } from "./lanes";
import { fullSpans } from "./load";
import type { Appointment } from "./records";
import { overlaps, spanOfJob } from "./spans";
import { DAY_MINUTES, type Extent } from "./time-grid";

/** A rectangle in a day's column: minutes down, points across. */
export interface Box extends Extent {
  left: number;
  width: number;
}

export interface Block extends Box {
  job: Appointment;
}

/** Stands for jobs that found no lane. */
export interface Count extends Box {
  jobs: Appointment[];
}

export interface DayLayout {
  blocks: Block[];
  counts: Count[];
}

type JobPiece = Piece<Appointment>;

/** A shorter job is drawn this long, so that it can be read and tapped. */
export const SHORTEST_BLOCK_MIN = 15;

const COUNT_REACH_MIN = 60;
/** Free bays get a lane of their own for as long as lanes stay this wide. */
const ROOMY_LANE = 64;
const TIGHT_LANE = 56;
/** Room for a word, which a whole phone's width can spare. */
const READABLE_RAIL = 56;

export function atLeastTappable<Item extends Extent>(extent: Item): Item {
  const start = Math.min(extent.start, DAY_MINUTES - SHORTEST_BLOCK_MIN);
  return { ...extent, start, end: Math.max(extent.end, start + SHORTEST_BLOCK_MIN) };
}

/** A phone's week shows three lanes, any wider column four or more. */
const mostLanesIn = (width: number) => Math.max(width < 80 ? 3 : 4, Math.floor(width / TIGHT_LANE));

/** Lays a cluster out in equal lanes. If it needs more than there are, the last lane holds counts. */
function place({ lanes: needed, members }: Cluster<JobPiece>, lanes: number, left: number, width: number): DayLayout {
  const shown = needed > lanes ? lanes - 1 : lanes;
  const boxOf = ({ start, end }: Extent, lane: number) => ({
    start,
    end,
    left: left + (lane * width) / lanes,
    width: width / lanes,
  });
  const rest = members.filter(({ lane }) => lane >= shown).map(({ item }) => item);
  return {
    blocks: members
      .filter(({ lane }) => lane < shown)
      .map(({ item, lane }) => ({ ...boxOf(item, lane), job: item.item })),
    counts: bundle(rest, COUNT_REACH_MIN).map((group) => ({
      ...boxOf(group, shown),
      jobs: group.items.map(({ item }) => item),
    })),
  };
}

/** One lane a bay where they fit. Where they don't, a strip on the right stays empty while a bay is free. */
function placeInBays(cluster: Cluster<JobPiece>, capacity: number, width: number, column: number): DayLayout {
  const full = fullSpans(
    cluster.members.map(({ item }) => item.span),
    capacity,
  );
  const bayLanes = Math.min(capacity, Math.floor(column / ROOMY_LANE));
  const lanes = Math.min(Math.max(cluster.lanes, bayLanes), mostLanesIn(column));
  const hidesFreeBay = cluster.lanes === lanes ? full.length === 0 : cluster.lanes > lanes && capacity >= lanes;
  const { blocks, counts } = place(cluster, lanes, 0, hidesFreeBay ? width - Math.min(32, width / 8) : width);

  const meetsFull = ({ jobs }: Count) => jobs.some((job) => full.some((span) => overlaps(span, spanOfJob(job))));
  return { blocks, counts: counts.map((box) => (meetsFull(box) ? { ...box, width: width - box.left } : box)) };
}

/** Where a day's jobs stand in a column. Those that were called off keep to a narrow rail, out of the bays. */
export function layOutDay(
  { work, calledOff }: Pick<DayAgenda, "work" | "calledOff">,
  capacity: number,
  column: number,
): DayLayout {
  const rail = Math.max(column < 300 ? 10 : READABLE_RAIL, column / 10);
  const railLanes = Math.max(1, Math.floor(rail / 16));
  const onRail = calledOff.map(atLeastTappable);
  const meetsRail = ({ members }: Cluster<JobPiece>) =>
    members.some(({ item }) => onRail.some((other) => overlaps(item, other)));

  const parts = [
    ...packLanes(work.map(atLeastTappable)).map((cluster) =>
      placeInBays(cluster, capacity, meetsRail(cluster) ? column - rail : column, column),
    ),
    ...packLanes(onRail).map((cluster) => place(cluster, Math.min(cluster.lanes, railLanes), column - rail, rail)),
  ];
  return { blocks: parts.flatMap(({ blocks }) => blocks), counts: parts.flatMap(({ counts }) => counts) };
}
