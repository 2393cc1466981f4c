import type { ViewStyle } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";
import { getPhaseProgress, type Entrance } from "../entrance";

const RISE_DISTANCE = 20;

/** Fades a view in and raises it into position while `entrance` runs from `start` to `end`. */
export function useFadeInStyle(
  entrance: Entrance,
  start: number,
  end: number,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    const opacity = getPhaseProgress(entrance.get(), start, end);
    return { opacity, transform: [{ translateY: RISE_DISTANCE * (1 - opacity) ** 2 }] };
  });
}
