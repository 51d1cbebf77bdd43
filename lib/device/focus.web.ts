/** If the keyboard is on a button, gives the function that puts it back there. */
export function rememberFocus(): (() => void) | undefined {
  const button = document.querySelector<HTMLElement>("button:focus-visible");
  return button ? () => void setTimeout(() => button.focus({ preventScroll: true })) : undefined;
}
