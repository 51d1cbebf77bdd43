import { createContext, useEffect, useId } from "react";
import { create } from "zustand";

/** The open sheets, the topmost last. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a layer from just after it is shown. */
export function useLayer(isShown: boolean): { isCounted: boolean; isTopmost: boolean } {
  const id = useId();
  useEffect(() => {
    if (!isShown) return;
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isShown]);
  const { ids } = useLayers();
  const isCounted = ids.includes(id);
  return { isCounted, isTopmost: !isCounted || ids.at(-1) === id };
}

export const useIsCovered = (): boolean => useLayers(({ ids }) => ids.length > 0);

/** Sheets stand above everything, so hiding the screen that they belong to takes this as well. */
export const SheetsHidden = createContext(false);
