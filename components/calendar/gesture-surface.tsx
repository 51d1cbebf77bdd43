import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { takeOverPointer, yieldToGestures } from "./pointer";

const SWIPE_DISTANCE = 56;

interface GestureSurfaceProps {
  /** A swipe to the left asks for the next period. */
  onSwipe: (count: -1 | 1) => void;
  /** They race the swipe, and the first to start shuts the others out. */
  drags?: PanGesture[];
  style?: ViewStyle;
  children: ReactNode;
}

/** The part of a view that can be swiped sideways. It goes inside the scroll view, which keeps the upright swipes. */
export function GestureSurface({ onSwipe, drags = [], style, children }: GestureSurfaceProps) {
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
    <GestureDetector gesture={Gesture.Race(...drags, swipe)} touchAction="pan-y">
      <View ref={yieldToGestures} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
