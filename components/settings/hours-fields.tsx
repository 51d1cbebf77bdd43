import { Button } from "@/components/ui/button";
import { Box } from "@/components/ui/elements";
import { MomentField } from "@/components/ui/moment-field";
import { Text } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { WEEK_FROM_MONDAY, weekdayName } from "@/core/dates";
import type { FieldErrors } from "@/core/errors";
import type { WorkingHours } from "@/core/records";

const MONDAY = 1;
const FRIDAY = 5;

interface HoursFieldsProps {
  /** In order of weekday, Sunday first. */
  week: WorkingHours[];
  errors: FieldErrors;
  onChange: (week: WorkingHours[]) => void;
}

export function HoursFields({ week, errors, onChange }: HoursFieldsProps) {
  const copyMonday = () =>
    onChange(
      week.map((day) =>
        day.weekday > MONDAY && day.weekday <= FRIDAY ? { ...day, ...week[MONDAY], weekday: day.weekday } : day,
      ),
    );

  return (
    <Box className="gap-2">
      {WEEK_FROM_MONDAY.flatMap((weekday) => week[weekday] ?? []).map((hours) => (
        <DayRow
          key={hours.weekday}
          hours={hours}
          error={errors[`workingHours.${hours.weekday}.start`] ?? errors[`workingHours.${hours.weekday}.end`]}
          onChange={(changes) => onChange(week.map((day) => (day === hours ? { ...day, ...changes } : day)))}
        />
      ))}
      <Button label="Copy Monday to all weekdays" kind="plain" icon="content-copy" compact onPress={copyMonday} />
    </Box>
  );
}

interface DayRowProps {
  hours: WorkingHours;
  error: string | undefined;
  onChange: (changes: Partial<WorkingHours>) => void;
}

function DayRow({ hours, error, onChange }: DayRowProps) {
  const name = weekdayName(hours.weekday);
  return (
    <Box className="gap-1">
      <Box className="min-h-12 flex-row flex-wrap items-center gap-x-1.5">
        <Toggle
          label={name.slice(0, 3)}
          value={hours.isOpen}
          className="min-w-[84px] gap-2"
          onChange={(isOpen) => onChange({ isOpen })}
        />
        {hours.isOpen ? (
          <Box className="shrink grow basis-[14rem] flex-row gap-1.5">
            <MomentField
              mode="time"
              label={`${name} opens`}
              hideLabel
              className="flex-1"
              value={hours.start}
              onChange={(start) => onChange({ start })}
            />
            {/* Pickers have no 24:00, and closing at midnight can only mean the end of the day. */}
            <MomentField
              mode="time"
              label={`${name} closes`}
              hideLabel
              className="flex-1"
              value={hours.end === "24:00" ? "00:00" : hours.end}
              onChange={(end) => onChange({ end: end === "00:00" ? "24:00" : end })}
            />
          </Box>
        ) : (
          <Text tone="muted" className="px-2.5">
            Closed
          </Text>
        )}
      </Box>
      {error && (
        <Text variant="caption" tone="bad" role="alert">
          {name}: {error}
        </Text>
      )}
    </Box>
  );
}
