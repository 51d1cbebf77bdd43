import type { DayAgenda, Piece } from "./agenda";
import { bundle, packLanes, type Cluster } from "./lanes";
import { fullSpans } from "./load";
import type { Appointment } from "./records";
import { overlaps } from "./spans";
import { DAY_MINUTES, type Extent } from "./time-grid";

/** A rectangle in a day's column: minutes down, points across. */
export interface Box extends Extent {
  left: number;
  width: number;
}

export interface DayLayout {
  blocks: (Box & { job: Appointment })[];
  /** Each stands for jobs that found no lane. */
  counts: (Box & { jobs: Appointment[] })[];
}

type JobPiece = Piece<Appointment>;

/** A shorter job is drawn this long, so that it can be read and tapped. */
export const SHORTEST_BLOCK_MIN = 15;

const COUNT_REACH_MIN = 60;
/** Free bays get a lane of their own for as long as lanes stay this wide. */
const ROOMY_LANE = 64;
const TIGHT_LANE = 56;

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

/** One lane a bay where they fit. Where they don't, a strip on the right stays empty while any bay is free. */
function placeWork(work: JobPiece[], capacity: number, width: number, mostLanes: number): DayLayout[] {
  const bayLanes = Math.min(capacity, Math.floor(width / ROOMY_LANE));
  const strip = Math.min(32, width / 8);
  const full = fullSpans(work, capacity);
  const hasRoom = (extent: Extent) => !full.some((span) => overlaps(span, extent));

  return packLanes(work.map(atLeastTappable)).map((cluster) => {
    const lanes = Math.min(Math.max(cluster.lanes, bayLanes), mostLanes);
    const fillsEveryLane = cluster.lanes === lanes && cluster.members.every(({ item }) => hasRoom(item));
    const hasStrip = fillsEveryLane || (cluster.lanes > lanes && capacity >= lanes);
    const { blocks, counts } = place(cluster, lanes, 0, hasStrip ? width - strip : width);
    return { blocks, counts: counts.map((box) => (hasRoom(box) ? box : { ...box, width: width - box.left })) };
  });
}

/** Where a day's jobs stand in a column. Those that were called off keep to a narrow rail, out of the bays. */
export function layOutDay(
  { work, calledOff }: Pick<DayAgenda, "work" | "calledOff">,
  capacity: number,
  width: number,
): DayLayout {
  const rail = calledOff.length === 0 ? 0 : Math.max(10, width / 9);
  const railLanes = Math.max(1, Math.floor(rail / 18));
  const parts = [
    ...placeWork(work, capacity, width - rail, mostLanesIn(width)),
    ...packLanes(calledOff.map(atLeastTappable)).map((cluster) =>
      place(cluster, Math.min(cluster.lanes, railLanes), width - rail, rail),
    ),
  ];
  return { blocks: parts.flatMap(({ blocks }) => blocks), counts: parts.flatMap(({ counts }) => counts) };
}
