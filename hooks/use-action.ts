import { useCallback, useRef, useState } from "react";

import { hideToast, showError } from "@/lib/toast";

/** Runs what a button does: a second tap while it runs is ignored, and a failure is shown. */
export function useAction() {
  const [isBusy, setBusy] = useState(false);
  // State alone would let two taps within one frame through.
  const isRunning = useRef(false);

  const run = useCallback(async (action: () => Promise<unknown>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    hideToast("problem");
    try {
      await action();
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }, []);

  return { run, isBusy };
}
