/** A phone's own navigation puts the focus back. Only the `.web` twin has work to do. */
export const rememberFocus = (): (() => void) | undefined => undefined;
