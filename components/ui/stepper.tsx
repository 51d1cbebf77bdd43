import { IconButton } from "./button";
import { Box } from "./elements";
import { Text } from "./text";

interface StepperProps {
  /** What is counted: the buttons are "Fewer: …" and "More: …". */
  label: string;
  value: number;
  onLess: () => void;
  onMore: () => void;
  canAdd?: boolean;
}

export function Stepper({ label, value, onLess, onMore, canAdd = true }: StepperProps) {
  return (
    <Box className="flex-row items-center">
      <IconButton icon="remove" kind="round" label={`Fewer: ${label}`} onPress={onLess} />
      <Text variant="row" figures aria-live="polite" className="min-w-5 text-center">
        {value}
      </Text>
      <IconButton icon="add" kind="round" label={`More: ${label}`} disabled={!canAdd} onPress={onMore} />
    </Box>
  );
}
