import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";

import { HOUR_HEIGHT } from "./geometry";

const GRID_HEIGHT = 24 * HOUR_HEIGHT;

/** Where the grid is scrolled to. It changes with every frame and nothing is drawn from it, so it is not state. */
export function createScroller() {
  let view: ScrollView | null = null;
  let offset = 0;
  let height = 0;

  function scrollTo(y: number) {
    offset = Math.max(0, Math.min(y, GRID_HEIGHT - height));
    view?.scrollTo({ y: offset, animated: false });
  }

  return {
    offset: () => offset,
    height: () => height,
    scrollTo,
    props: {
      ref(mounted: ScrollView | null) {
        view = mounted;
      },
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        // A browser reports once more after the scroll has ended, when the grid may be hidden already.
        if (nativeEvent.layoutMeasurement.height > 0) offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        const wasHidden = height === 0;
        height = nativeEvent.layout.height;
        // A view that has no size yet, or is behind another screen, cannot be scrolled.
        if (wasHidden && height > 0) scrollTo(offset);
      },
    },
  };
}

export type Scroller = ReturnType<typeof createScroller>;
