import type { View } from "react-native";

let isTakenOver = false;

/** Until it is lifted, the pointer that is down belongs to a gesture. */
export function takeOverPointer(): void {
  isTakenOver = true;
  const listeners = new AbortController();
  function release() {
    listeners.abort();
    // Its click is still to come.
    setTimeout(() => (isTakenOver = false));
  }
  for (const type of ["pointerup", "pointercancel"])
    window.addEventListener(type, release, { signal: listeners.signal });
}

function swallow(event: Event) {
  if (!isTakenOver) return;
  if (event.cancelable) event.preventDefault();
  if (event.type === "click") event.stopPropagation();
}

/**
 * A ref that keeps the browser from scrolling, opening its menu or clicking with a pointer that was taken over.
 * The listeners must be there before the finger is, or the scroll cannot be stopped.
 */
export function yieldToGestures(view: View | null): () => void {
  const listeners = new AbortController();
  const options = { capture: true, passive: false, signal: listeners.signal };
  for (const type of ["touchmove", "touchend", "contextmenu", "click"]) {
    (view as HTMLElement | null)?.addEventListener(type, swallow, options);
  }
  return () => listeners.abort();
}
