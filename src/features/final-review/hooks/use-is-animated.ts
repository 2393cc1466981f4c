import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "@/hooks/use-services";

/** Returns `false` while reduced motion or a screen reader is on. */
export function useIsAnimated(): boolean {
  const { isScreenReaderEnabled } = useServices();
  // `useReducedMotion` is synchronous, but it reports the setting at the start of the app.
  const [hasReducedMotion, setHasReducedMotion] = useState(useReducedMotion());
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setHasReducedMotion);
    void isScreenReaderEnabled().then(setHasScreenReader);
    const subscriptions = [
      AccessibilityInfo.addEventListener("reduceMotionChanged", setHasReducedMotion),
      AccessibilityInfo.addEventListener("screenReaderChanged", setHasScreenReader),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isScreenReaderEnabled]);

  return !hasReducedMotion && !hasScreenReader;
}
