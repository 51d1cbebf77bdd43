import { Platform, type ScrollViewProps, type ViewStyle } from "react-native";

import { useWidth } from "@/hooks/use-width";

export type ScrollProps = Pick<ScrollViewProps, "style" | "contentContainerStyle" | "keyboardShouldPersistTaps">;

// In an unbroken chain of flex columns, a browser lays every row out again when one changes.
const { view, content } = Platform.select<{ view?: object; content: ViewStyle }>({
  web: { view: { display: "block" }, content: { minHeight: "100%" } },
  default: { content: { flexGrow: 1 } },
});

/** For a screen's list or scroll view. Its content is inside the gutters, and at least as high as the screen. */
export function useScrollProps(gap?: number): ScrollProps {
  const { gutter } = useWidth();
  return {
    style: view,
    contentContainerStyle: { ...content, gap, paddingHorizontal: gutter, paddingTop: 4, paddingBottom: 24 },
    keyboardShouldPersistTaps: "handled",
  };
}
