import type { WallTime } from "@/core/wall-time";
import { Box } from "./elements";
import { Field } from "./field";
import { MomentField } from "./moment-field";

interface WallTimeFieldsProps {
  labels: { day: string; clock: string };
  value: WallTime;
  error: string | undefined;
  hideClock?: boolean;
  onChange: (value: WallTime) => void;
}

/** A date beside a time, with one error beneath the two. */
export function WallTimeFields({ labels, value, error, hideClock, onChange }: WallTimeFieldsProps) {
  return (
    <Field label={labels.day} hideLabel error={error}>
      <Box className="flex-row flex-wrap gap-2.5">
        <MomentField
          mode="date"
          label={labels.day}
          className="min-w-[9.5rem] flex-[3]"
          value={value.day}
          onChange={(day) => onChange({ ...value, day })}
        />
        {!hideClock && (
          <MomentField
            mode="time"
            label={labels.clock}
            className="min-w-[7.5rem] flex-[2]"
            value={value.clock}
            onChange={(clock) => onChange({ ...value, clock })}
          />
        )}
      </Box>
    </Field>
  );
}
