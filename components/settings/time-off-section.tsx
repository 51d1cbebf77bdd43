import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { Box } from "@/components/ui/elements";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { TimeOff } from "@/core/records";
import { spanOfTimeOff } from "@/core/spans";
import { wholeDaysOf } from "@/core/wall-time";
import { useBusiness, useFormats } from "@/hooks/use-business";
import { useNow } from "@/hooks/use-now";
import { useCache } from "@/lib/cache/store";
import { formatDay } from "@/lib/formats";
import { TimeOffSheet } from "./time-off-sheet";

export function TimeOffSection() {
  const { timeZone } = useBusiness();
  const { dayAndTime, end } = useFormats();
  const now = useNow();
  const all = [...useCache((cache) => cache.timeOff).values()].sort((a, b) => a.start.localeCompare(b.start));
  const [showsPast, setShowsPast] = useState(false);
  const [editing, setEditing] = useState<{ timeOff?: TimeOff }>();
  const shown = all.filter((timeOff) => showsPast || Date.parse(timeOff.end) > now);

  function when(timeOff: TimeOff): string {
    const span = spanOfTimeOff(timeOff);
    const days = wholeDaysOf(span, timeZone);
    if (!days) return `${dayAndTime(span.start)} – ${end(span)}`;
    const last = formatDay(days.last, "withYear");
    return days.first === days.last ? last : `${formatDay(days.first)} – ${last}`;
  }

  return (
    <Section title="Time off">
      {shown.length === 0 && <Text tone="muted">A holiday or an afternoon away. No times are suggested in it.</Text>}
      {shown.map((timeOff) => (
        <Touchable key={timeOff.id} className="flex-row items-center gap-2" onPress={() => setEditing({ timeOff })}>
          <Box className="flex-1">
            <Text variant="row">{timeOff.label}</Text>
            <Text variant="detail" tone="muted">
              {when(timeOff)}
            </Text>
          </Box>
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
      ))}
      <Box className="flex-row flex-wrap gap-2">
        <Button label="Add time off" kind="outline" icon="add" compact onPress={() => setEditing({})} />
        {shown.length < all.length && (
          <Button label="Show earlier" kind="plain" compact onPress={() => setShowsPast(true)} />
        )}
      </Box>
      {editing && <TimeOffSheet timeOff={editing.timeOff} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
