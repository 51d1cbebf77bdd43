import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { cn } from "@/lib/cn";
import { handOverToasts, type ToastAction } from "@/lib/toast";
import { Box } from "./elements";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Clear of the tab bar and the + above it, so that a tap on the + never lands on Undo. */
const BOTTOM_OFFSET = 144;

function Message({ type, text1, isVisible, hide, props }: ToastConfigParams<{ action?: ToastAction }>) {
  // The library only moves a hidden toast off the screen, where screen readers would still find it.
  if (!isVisible) return null;
  const { action } = props;
  return (
    <Box
      role="alert"
      className={cn(
        "mx-gutter min-h-12 max-w-[520px] flex-row items-center gap-2.5 rounded-[14px] bg-toast pl-4",
        !action && "pointer-events-none pr-4",
      )}
    >
      <Icon name={type === "problem" ? "error-outline" : "check-circle"} tone="onDark" />
      <Text tone="onDark" className="shrink py-3">
        {text1}
      </Text>
      {action && (
        <Touchable
          className="justify-center px-4"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="strong" tone="onDarkAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Box>
  );
}

const CONFIG: ToastConfig = {
  done: (params) => <Message {...params} />,
  problem: (params) => <Message {...params} />,
};

/** Toasts show in the host that was mounted last, so each sheet has one. There they stay off its fields. */
export function ToastHost({ position = "bottom" }: { position?: "top" | "bottom" }) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(handOverToasts, []);
  // Without a type, the library's own toast waits off the screen, where it widens the page and takes the focus.
  return (
    <Toast type="done" config={CONFIG} position={position} topOffset={top + 8} bottomOffset={bottom + BOTTOM_OFFSET} />
  );
}
