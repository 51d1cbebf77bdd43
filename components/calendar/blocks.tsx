import { memo } from "react";
import { useShallow } from "zustand/react/shallow";

import { selectOverbooked } from "@/components/booking/use-overbooked";
import type { Day } from "@/core/dates";
import type { Appointment } from "@/core/records";
import { useFormats } from "@/hooks/use-business";
import { useCache } from "@/lib/cache/store";
import type { Column } from "./drag";
import { CountBlock, JobBlock } from "./job-block";

export interface BlockActions {
  onJob: (id: string, step?: "time") => void;
  onCount: (day: Day, jobs: Appointment[]) => void;
}

interface BlocksProps {
  columns: Column[];
  liftedId: string | undefined;
  actions: BlockActions;
}

/** The jobs of every day on the grid. */
export const Blocks = memo(function Blocks({ columns, liftedId, actions: { onJob, onCount } }: BlocksProps) {
  const formats = useFormats();
  const known = useCache(
    useShallow((cache) => ({
      formats,
      overbooked: selectOverbooked(cache),
      clients: cache.clients,
      vehicles: cache.vehicles,
    })),
  );

  return columns.flatMap(({ agenda: { day }, layout, left }) => [
    ...layout.blocks.map((box) => (
      <JobBlock
        key={`${day} ${box.job.id}`}
        box={box}
        columnLeft={left}
        known={known}
        isLifted={box.job.id === liftedId}
        onOpen={onJob}
      />
    )),
    ...layout.counts.map((box) => (
      <CountBlock
        key={`${day} ${box.start} ${box.left}`}
        box={box}
        columnLeft={left}
        onPress={() => onCount(day, box.jobs)}
      />
    )),
  ]);
});
