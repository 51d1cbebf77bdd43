import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { usePalette } from "./palette";
import { INKS, type Tone } from "./tones";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = "ink" }: { name: IconName; size?: number; tone?: Tone }) {
  return <MaterialIcons name={name} size={size} color={usePalette()[INKS[tone].colour]} aria-hidden />;
}
