import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Extent } from "@/core/time-grid";
import { useWidth } from "@/hooks/use-width";

/** A quarter of an hour is then one line of small text. */
export const HOUR_HEIGHT = 64;

export const pointsOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;

export const minutesAt = (points: number): number => (points * 60) / HOUR_HEIGHT;

export const frameOf = ({ start, end }: Extent) => ({ top: pointsOf(start), height: pointsOf(end - start) });

/** The hours' labels, left of the columns. */
export const AXIS_WIDTH = 44;

/**
 * A column's width. It is worked out and not measured, so that the first frame already has its blocks.
 * On a phone the grid runs from edge to edge; on a wide screen it is a card with a border.
 */
export function useColumnWidth(columns: number): number {
  const { left, right } = useSafeAreaInsets();
  const { isWide, gutter, contentWidth = Infinity } = useWidth();
  const available = useWindowDimensions().width - left - right;
  const grid = isWide ? Math.min(available - 2 * gutter, contentWidth) - 2 : available;
  return (grid - AXIS_WIDTH) / columns;
}
