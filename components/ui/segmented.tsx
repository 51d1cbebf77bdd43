import { cn } from "@/lib/cn";
import type { ChoiceProps } from "./chips";
import { Box } from "./elements";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** One choice of a few, as a track with a filled thumb. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row rounded-xl border border-line bg-card">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            className="flex-1 p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <Box className={cn("grow items-center justify-center rounded-[9px]", isChosen && "bg-brand")}>
              <Text
                variant="strong"
                tone={isChosen ? "onBrand" : "muted"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
