import type { Period } from "@/core/dates";
import { IconButton } from "./button";
import { Box } from "./elements";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface PeriodBarProps {
  period: Period;
  title: string;
  onStep: (count: -1 | 1) => void;
  onTitlePress?: () => void;
}

/** A period's name between "Previous …" and "Next …" arrows. */
export function PeriodBar({ period, title, onStep, onTitlePress }: PeriodBarProps) {
  const name = (
    <Text variant="section" aria-live="polite" maxFontSizeMultiplier={1.4} className="shrink text-center">
      {title}
    </Text>
  );
  return (
    <Box className="flex-row items-center justify-between">
      <IconButton icon="chevron-left" label={`Previous ${period}`} onPress={() => onStep(-1)} />
      {onTitlePress ? (
        <Touchable className="shrink flex-row items-center" onPress={onTitlePress}>
          {name}
          <Icon name="arrow-drop-down" tone="muted" />
        </Touchable>
      ) : (
        name
      )}
      <IconButton icon="chevron-right" label={`Next ${period}`} onPress={() => onStep(1)} />
    </Box>
  );
}
