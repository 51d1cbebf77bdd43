import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { typeScale } from "@/theme.config";

const merge = extendTailwindMerge({
  extend: { theme: { spacing: ["gutter"] }, classGroups: { "font-size": [{ text: Object.keys(typeScale) }] } },
});

/** Joins class names; of two that contradict each other, the later wins. */
export const cn = (...classes: ClassValue[]): string => merge(clsx(classes));
