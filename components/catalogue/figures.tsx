import { Text } from "@/components/ui/text";
import { formatDuration } from "@/core/durations";
import type { Priced } from "@/core/totals";
import { useFormats } from "@/hooks/use-business";

/** "45 min · €40.00", with the price in the brand's colour. */
export function Figures({ of, large, testID }: { of: Priced; large?: boolean; testID?: string }) {
  const { money } = useFormats();
  return (
    <Text
      variant={large ? "section" : "detail"}
      tone={large ? "ink" : "muted"}
      testID={testID}
      aria-live={large ? "polite" : undefined}
    >
      {formatDuration(of.durationMin)}
      {" · "}
      <Text variant={large ? "section" : "label"} tone="brand" figures className={large ? undefined : "text-detail"}>
        {money.format(of.priceMinor)}
      </Text>
    </Text>
  );
}
