import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { colours } from "@/theme.config";

export type Colour = keyof typeof colours;

type Palette = Record<Colour, string> & { scheme: "light" | "dark" };

function paletteOf(scheme: Palette["scheme"]): Palette {
  const shades = Object.entries(colours).map(([name, shade]) => [name, shade[scheme]]);
  return { ...Object.fromEntries(shades), scheme };
}

const LIGHT = paletteOf("light");
const DARK = paletteOf("dark");

const PaletteContext = createContext(LIGHT);

export function PaletteProvider({ children }: { children: ReactNode }) {
  return <PaletteContext value={useColorScheme() === "dark" ? DARK : LIGHT}>{children}</PaletteContext>;
}

/** The theme's colours as values, for the props that take no class name. */
export const usePalette = (): Palette => use(PaletteContext);
