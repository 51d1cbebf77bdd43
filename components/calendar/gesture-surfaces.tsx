import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { takeOverPointer, yieldToGestures } from "./pointer";

const SWIPE_DISTANCE = 56;

interface SwipeSurfaceProps {
  /** A swipe to the left asks for the next period. */
  onSwipe: (count: -1 | 1) => void;
  style?: ViewStyle;
  children: ReactNode;
}

/** The part of a view that can be swiped sideways. It goes inside the scroll view, which keeps the upright swipes. */
export function SwipeSurface({ onSwipe, style, children }: SwipeSurfaceProps) {
  const swipe = Gesture.Pan()
    .withTestId("swipe")
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onStart(takeOverPointer)
    .onEnd(({ translationX, velocityX }, isComplete) => {
      // A short flick counts for as far as it would have carried.
      const reach = translationX + velocityX / 10;
      if (isComplete && Math.abs(reach) > SWIPE_DISTANCE) onSwipe(reach < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View ref={yieldToGestures} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

const LAYER = StyleSheet.create({ seeThrough: { position: "absolute", inset: 0, pointerEvents: "box-none" } });

/**
 * A layer over the grid that takes only the touches on its children. On a phone a hold cancels the scroll and the tap
 * beneath it, so one on free time must never begin. Of a drag and a swipe, the first to start shuts the other out.
 * On Android, gesture-handler counts a child as touched only if it has a background.
 */
export function DragSurface({ drags, children }: { drags: PanGesture[]; children: ReactNode }) {
  return (
    <GestureDetector gesture={Gesture.Race(...drags)} touchAction="pan-y">
      <View collapsable={false} style={LAYER.seeThrough}>
        {children}
      </View>
    </GestureDetector>
  );
}
