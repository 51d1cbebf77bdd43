import { useIsFocused } from "@react-navigation/native";
import { use, type ComponentProps } from "react";

import { SheetsHidden } from "@/components/ui/layers";
import { ScreenBoundary } from "./screen-boundary";

/** A notification or the browser's Back can put a screen in front of one with a sheet, which then waits out of sight. */
export function ScreenFrame(props: ComponentProps<typeof ScreenBoundary>) {
  const isInFront = useIsFocused();
  return (
    <SheetsHidden value={use(SheetsHidden) || !isInFront}>
      <ScreenBoundary {...props} />
    </SheetsHidden>
  );
}
