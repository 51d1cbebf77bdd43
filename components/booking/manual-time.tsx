import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { WallTimeFields } from "@/components/ui/wall-time-fields";
import type { Day } from "@/core/dates";
import { openSpan } from "@/core/hours";
import { readWallTime, wallTimeAt, type WallTime } from "@/core/wall-time";
import { useBusiness } from "@/hooks/use-business";

interface ManualTimeProps {
  day: Day;
  start: number | null;
  /** With null while the fields hold no valid time, so that an earlier one is not saved in its place. */
  onPick: (start: number | null) => void;
}

/** Any time at all. It becomes the booking's time, and so is checked, as it is picked. */
export function ManualTime({ day, start, onPick }: ManualTimeProps) {
  const business = useBusiness();
  const { timeZone } = business;
  const [invalid, setInvalid] = useState<WallTime>();

  const suggested = start ?? openSpan(business, day)?.start;
  const clock = suggested === undefined ? "09:00" : wallTimeAt(suggested, timeZone).clock;
  const shown = (start === null && invalid) || { day, clock };
  const { value, error } = readWallTime(shown, timeZone);

  function change(picked: WallTime) {
    const instant = readWallTime(picked, timeZone).value;
    setInvalid(instant === undefined ? picked : undefined);
    onPick(instant ?? null);
  }

  return (
    <Card className="gap-3">
      <WallTimeFields labels={{ day: "Date", clock: "Start time" }} value={shown} error={error} onChange={change} />
      {value !== undefined && value !== start && (
        <Button label="Use this time" kind="outline" compact onPress={() => change(shown)} />
      )}
    </Card>
  );
}
