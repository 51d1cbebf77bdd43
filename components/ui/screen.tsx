import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWidth } from "@/hooks/use-width";
import { Box } from "./elements";
import { OfflineBanner } from "./offline-banner";
import { usePalette } from "./palette";
import { useScrollProps } from "./scroll-props";

const Backdrop = memo(function Backdrop() {
  const { page, tint } = usePalette();
  return (
    <Box className="pointer-events-none absolute inset-0 overflow-hidden">
      <LinearGradient colors={[page, tint, page]} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <Box className="absolute -left-16 -top-28 h-80 w-80 rounded-full bg-brand/[0.07]" />
      <Box className="absolute -bottom-16 -right-20 h-72 w-72 rounded-full bg-lime/[0.09]" />
    </Box>
  );
});

interface ScreenProps {
  /** A tab has the tab bar beneath it and takes the content's width; a stack screen is as narrow as a form. */
  kind: "tab" | "stack";
  children: ReactNode;
}

/** The backdrop, the safe area, the offline banner and the widest that content may be. Children add the gutter. */
export function Screen({ kind, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { gutter, formWidth, contentWidth } = useWidth();
  const width = kind === "tab" ? contentWidth : formWidth;
  return (
    <Box
      role="main"
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: kind === "tab" ? 0 : insets.bottom,
      }}
    >
      <Backdrop />
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" className="flex-1 items-center">
        <Box className="w-full flex-1" style={{ maxWidth: width && width + 2 * gutter }}>
          {children}
        </Box>
      </KeyboardAvoidingView>
    </Box>
  );
}

/** A screen's scrolling column of cards. */
export function ScrollBody({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView ref={ref} {...useScrollProps()}>
      <Box className="grow gap-3">{children}</Box>
    </ScrollView>
  );
}

/** What stays put above or below a screen's scrolling part. */
export function Bar({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <Box className={className} style={{ paddingInline: useWidth().gutter }}>
      {children}
    </Box>
  );
}
