import { useWindowDimensions } from "react-native";

const PHONE = { isWide: false, gutter: 18, formWidth: undefined, contentWidth: undefined };
const TABLET = { isWide: true, gutter: 32, formWidth: 640, contentWidth: 960 };
const DESKTOP = { isWide: true, gutter: 48, formWidth: 720, contentWidth: 1280 };

/** The gutter, and the widest that a form and other content may be, on this window. */
export function useWidth() {
  const { width } = useWindowDimensions();
  if (width >= 1024) return DESKTOP;
  return width >= 768 ? TABLET : PHONE;
}
