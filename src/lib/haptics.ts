import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playHapticFeedback(): void {
  // The feedback is optional, so a device without a vibration motor is not an error.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
