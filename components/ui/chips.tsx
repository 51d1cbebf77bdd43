import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice of several, as chips that wrap. In a horizontal ScrollView they stay on one line. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            className="min-w-11 max-w-full justify-center py-1"
            onPress={() => onChange(option.value)}
          >
            <Box
              className={cn(
                "min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3",
                isChosen ? "border-brand bg-brand" : "border-line bg-card",
              )}
            >
              <Text
                variant="label"
                tone={isChosen ? "onBrand" : "ink"}
                numberOfLines={1}
                className="shrink text-detail"
              >
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="tiny" tone={isChosen ? "onBrand" : "muted"}>
                  {option.count}
                </Text>
              )}
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
