import Toast, { type ToastShowParams } from "react-native-toast-message";

import { messageOf } from "./api/error";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let onShow: ToastShowParams | undefined;

function show(toast: ToastShowParams): void {
  onShow = { ...toast, onHide: () => void (onShow = undefined) };
  Toast.show(onShow);
}

export const showToast = (message: string, action?: ToastAction): void =>
  show({ type: "done", text1: message, props: { action }, visibilityTime: action ? 8000 : 3000 });

/** `position` is for screens whose foot holds the way out of the problem. */
export const showProblem = (message: string, position?: "top"): void =>
  show({ type: "problem", text1: message, visibilityTime: 6000, ...(position && { position }) });

export function hideToast(type: "done" | "problem"): void {
  if (onShow?.type === type) Toast.hide();
}

/** Call as a toast host mounts. The result, called once it is gone, hands its toast to the host beneath. */
export function handOverToasts(): () => void {
  const earlier = onShow;
  return () => {
    if (onShow && onShow !== earlier) Toast.show(onShow);
  };
}

export const showError = (error: unknown): void => showProblem(messageOf(error));
