import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { Words } from "./elements";
import { INKS, type Tone } from "./tones";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

/** Decoration: the control around it carries the name. The library's own component is four components deep. */
export function Icon({ name, size = 20, tone = "ink" }: { name: IconName; size?: number; tone?: Tone }) {
  return (
    <Words
      aria-hidden
      maxFontSizeMultiplier={1}
      className={`select-none font-icons ${INKS[tone].text}`}
      style={{ fontSize: size }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Words>
  );
}
