import { createContext, useEffect, useId } from "react";
import { create } from "zustand";

/** The open sheets, the topmost last. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a layer while it is shown, and tells whether it is the topmost. */
export function useLayer(isShown: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isShown) return;
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isShown]);
  return useLayers(({ ids }) => !ids.includes(id) || ids.at(-1) === id);
}

export const useIsCovered = (): boolean => useLayers(({ ids }) => ids.length > 0);

/** Sheets stand above everything, so hiding the screen that they belong to takes this as well. */
export const SheetsHidden = createContext(false);
