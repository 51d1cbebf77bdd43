import { cn } from "@/lib/cn";
import { Box } from "./elements";
import { radiosThatLook, type FaceProps } from "./radios";
import { Text } from "./text";

function Segment({ label, isChosen }: FaceProps) {
  return (
    <Box className={cn("grow items-center justify-center rounded-[9px]", isChosen && "bg-brand")}>
      <Text variant="strong" tone={isChosen ? "onBrand" : "muted"} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Box>
  );
}

/** One choice of a few, as a track with a filled thumb. */
export const Segmented = radiosThatLook({
  group: "flex-row rounded-xl border border-line bg-card",
  option: "flex-1 p-[3px]",
  Face: Segment,
});
