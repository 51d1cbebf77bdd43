import { useIsFocused } from "@react-navigation/native";
import { use, useLayoutEffect, type ComponentProps } from "react";

import { SheetsHidden } from "@/components/ui/layers";
import { rememberFocus } from "@/lib/device/focus";
import { ScreenBoundary } from "./screen-boundary";

type FrameProps = ComponentProps<typeof ScreenBoundary>;

/** A notification or the browser's Back can put a screen in front of one with a sheet, which then waits out of sight. */
export function ScreenFrame(props: FrameProps) {
  const isInFront = useIsFocused();
  return (
    <SheetsHidden value={use(SheetsHidden) || !isInFront}>
      <ScreenBoundary {...props} />
    </SheetsHidden>
  );
}

/** On return from the screen in front, the keyboard is on the button that opened it. */
export function StackFrame(props: FrameProps) {
  const isInFront = useIsFocused();
  useLayoutEffect(() => (isInFront ? undefined : rememberFocus()), [isInFront]);
  return <ScreenFrame {...props} />;
}
