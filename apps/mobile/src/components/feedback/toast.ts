import { CancelledError } from "@inkfern/core/scheduling";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { describeError } from "../../i18n/describeError";

export interface ToastOptions {
  tone?: "accent" | "warning" | "danger";
  action?: { label: string; onPress: () => void };
}

const CONFIRMATION_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 7000;

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsMoreTime = options.action ?? options.tone;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "notice",
    text1: message,
    props: options,
    visibilityTime: needsMoreTime ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS
  });
}

/** A cancellation is the user's own action, so it shows nothing. */
export function showErrorToast(error: unknown): void {
  if (!(error instanceof CancelledError)) showToast(describeError(error), { tone: "danger" });
}
