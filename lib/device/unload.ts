/** A phone gives no chance to ask before the app is closed; see the `.web` twin. */
export const warnBeforeUnload = (): (() => void) => () => undefined;
