import Toast from "react-native-toast-message";

import { messageOf } from "./api/error";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: "done", text1: message, props: { action }, visibilityTime: action ? 8000 : 3000 });
}

export function showProblem(message: string): void {
  Toast.show({ type: "problem", text1: message, visibilityTime: 6000 });
}

export const showError = (error: unknown): void => showProblem(messageOf(error));
