import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { radiosThatLook, type FaceProps } from "./radios";
import { Text } from "./text";

function Chip({ label, count, isChosen }: FaceProps) {
  return (
    <Box
      className={cn(
        "min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3",
        isChosen ? "border-brand bg-brand" : "border-line bg-card",
      )}
    >
      <Text variant="label" tone={isChosen ? "onBrand" : "ink"} numberOfLines={1} className="shrink text-detail">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="tiny" tone={isChosen ? "onBrand" : "muted"}>
          {count}
        </Text>
      )}
    </Box>
  );
}

/** One choice of several, as chips that wrap. In a horizontal ScrollView they stay on one line. */
export const Chips = radiosThatLook({
  group: "flex-row flex-wrap gap-x-2",
  option: "min-w-11 max-w-full justify-center py-1",
  Face: Chip,
});
