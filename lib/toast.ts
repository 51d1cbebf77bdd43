import Toast, { type ToastShowParams } from "react-native-toast-message";

import { messageOf } from "./api/error";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

/** The confirmation that is on show. */
let confirmation: ToastShowParams | undefined;

export function showToast(message: string, action?: ToastAction): void {
  const onHide = () => void (confirmation = undefined);
  confirmation = { type: "done", text1: message, props: { action }, visibilityTime: action ? 8000 : 3000, onHide };
  Toast.show(confirmation);
}

/** `position` is for screens whose foot holds the way out of the problem. */
export function showProblem(message: string, position?: "top"): void {
  confirmation = undefined;
  Toast.show({ type: "problem", text1: message, visibilityTime: 6000, ...(position && { position }) });
}

/** Call as a toast host mounts. The result, called once it is gone, hands its confirmation to the host beneath. */
export function handOverToasts(): () => void {
  const earlier = confirmation;
  return () => {
    if (confirmation && confirmation !== earlier) Toast.show(confirmation);
  };
}

export const showError = (error: unknown): void => showProblem(messageOf(error));
