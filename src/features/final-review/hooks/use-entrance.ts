import { useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import type { Entrance } from "../entrance";

const ENTRANCE_TIMING = {
  duration: 1800,
  easing: Easing.out(Easing.quad),
  // `isAnimated` already accounts for reduced motion.
  reduceMotion: ReduceMotion.Never,
};

export function useEntrance(isAnimated: boolean): Entrance {
  const entrance = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    entrance.set(isAnimated ? withTiming(1, ENTRANCE_TIMING) : 1);
  }, [entrance, isAnimated]);

  return entrance;
}
