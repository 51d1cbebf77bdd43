import { Chips } from "@/components/ui/chips";
import { Box } from "@/components/ui/elements";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { formatDuration, readDuration } from "@/core/durations";

const USUAL_DURATIONS = [15, 30, 45, 60, 90, 120, 180, 240].map((value) => ({ value, label: formatDuration(value) }));

interface DurationFieldProps extends Omit<TextFieldProps, "label"> {
  value: string;
  onChangeText: (text: string) => void;
  /** What a chip does, if not to fill the field. */
  onChip?: (minutes: number) => void;
}

export function DurationField({ onChip, ...field }: DurationFieldProps) {
  return (
    <Box className="gap-1">
      <TextField
        label="Duration"
        placeholder="45, or 1h30"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        {...field}
      />
      <Chips
        label="Usual durations"
        options={USUAL_DURATIONS}
        value={readDuration(field.value).value}
        onChange={onChip ?? ((minutes) => field.onChangeText(formatDuration(minutes)))}
      />
    </Box>
  );
}
