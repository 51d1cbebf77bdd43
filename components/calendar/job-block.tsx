import { memo } from "react";

import { STATUS_LOOK } from "@/components/booking/status-look";
import { partiesOf } from "@/components/booking/use-parties";
import { Press } from "@/components/ui/elements";
import { Text } from "@/components/ui/text";
import { isInWorkshop } from "@/core/agenda";
import type { Block, Count } from "@/core/day-layout";
import { servicesSummary, vehicleName } from "@/core/names";
import type { Status } from "@/core/records";
import { STATUS_NAMES } from "@/core/statuses";
import { counted } from "@/core/text";
import { spanOf } from "@/lib/cache/derived";
import type { Cache } from "@/lib/cache/store";
import { formatClock, type Formats } from "@/lib/formats";
import { BlockFace, isSideways, linesThatFit } from "./block-face";
import { frameOf } from "./geometry";

/** A job that was called off is only an outline, so that its time does not look taken. */
const OUTLINE = "border border-dashed bg-card";

function surfaceOf(status: Status, isOverbooked: boolean, isTurned: boolean): string {
  if (!isInWorkshop(status)) return `${OUTLINE} ${status === "cancelled" ? "border-bad" : "border-caution"}`;
  const edge = isTurned ? "border-t-2" : "border-l-[3px]";
  if (status === "completed") return `${edge} border-good bg-good-fill`;
  return `${edge} ${isOverbooked ? "border-bad" : "border-info"} bg-info-fill`;
}

const OVERBOOKED = { icon: "warning", tone: "bad" } as const;

const MOVE_ACTIONS = [{ name: "move", label: "Move to…" }];

/** A box less the hairline that parts it from its neighbours. */
function styleOf(box: Block | Count, columnLeft: number) {
  const { top, height } = frameOf(box);
  return { top: top + 1, height: height - 1, left: columnLeft + box.left + 1, width: box.width - 1 };
}

interface JobBlockProps {
  box: Block;
  columnLeft: number;
  /** Handed down, because a week has a hundred blocks and each subscription to the cache adds to their cost. */
  known: { formats: Formats; overbooked: ReadonlySet<string> } & Pick<Cache, "clients" | "vehicles">;
  isLifted: boolean;
  onOpen: (id: string, step?: "time") => void;
}

export const JobBlock = memo(function JobBlock({ box, columnLeft, known, isLifted, onOpen }: JobBlockProps) {
  const { job } = box;
  const { dayAndTime, end, times } = known.formats;
  const { clientName, vehicle } = partiesOf(known, job);
  const isOverbooked = known.overbooked.has(job.id);
  const isScheduled = job.status === "scheduled";
  const span = spanOf(job);
  const services = servicesSummary(job.items);
  const style = styleOf(box, columnLeft);
  const mark = isOverbooked ? OVERBOOKED : isScheduled ? undefined : STATUS_LOOK[job.status];
  const facts = { vehicle, clientName, services, times: times(span) };
  const lines = linesThatFit(facts, style.width, style.height, mark !== undefined);
  const shown = lines.join(", ");
  // The name starts with what is on show, which is what someone who steers by voice will say.
  const spoken = [
    shown,
    ...[vehicle && vehicleName(vehicle), vehicle?.plate, clientName, services].filter(
      (fact) => fact && !shown.includes(fact),
    ),
    `${dayAndTime(span.start)} – ${end(span)}`,
    STATUS_NAMES[job.status],
    isOverbooked && "Overbooked",
  ];
  const isTurned = isSideways(style.width);
  // A line that large text pushes past the bottom wraps out of sight, instead of being cut in half.
  const shape = isTurned ? "items-center rounded-[3px]" : "flex-wrap rounded-md";
  const surface = isLifted ? `${OUTLINE} border-muted` : surfaceOf(job.status, isOverbooked, isTurned);

  return (
    <Press
      role="button"
      testID={`block-${job.id}`}
      aria-label={spoken.filter(Boolean).join(", ")}
      accessibilityActions={isScheduled ? MOVE_ACTIONS : undefined}
      onAccessibilityAction={() => onOpen(job.id, "time")}
      onPress={() => onOpen(job.id)}
      className={`absolute overflow-hidden active:opacity-60 ${shape} ${surface}`}
      style={style}
    >
      <BlockFace lines={lines} width={style.width} height={style.height} mark={mark} isBlank={isLifted} />
    </Press>
  );
});

/** Stands for the jobs that the column has no lanes for. */
export function CountBlock({ box, columnLeft, onPress }: { box: Count; columnLeft: number; onPress: () => void }) {
  const count = box.jobs.length;
  return (
    <Press
      role="button"
      aria-label={`${counted(count, "more job")} from ${formatClock(box.start)}`}
      onPress={onPress}
      className="absolute items-center overflow-hidden rounded-[3px] bg-muted/20 active:opacity-60"
      style={styleOf(box, columnLeft)}
    >
      <Text variant="tiny" maxFontSizeMultiplier={1} className="text-[10px] leading-[15px] tracking-tighter">
        {box.width > (count > 9 ? 19 : 12.5) ? `+${count}` : count}
      </Text>
    </Press>
  );
}
