import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

type Props = {
  /** The dimension that shows the value. */
  dimension: "width" | "height";
  /** The size of the bar relative to its parent, from 0 to 1. */
  fraction: number;
  style: StyleProp<ViewStyle>;
};

/** Grows from zero when its screen opens, and animates each later change of `fraction`. */
export function ChartBar({ dimension, fraction, style }: Props): ReactNode {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        { [dimension]: `${fraction * 100}%` },
        isFocused && !isMotionReduced && animations[dimension],
      ]}
    />
  );
}

const TIMING = {
  animationDuration: "500ms",
  animationTimingFunction: "ease-out",
  transitionDuration: "300ms",
} as const;

const animations = css.create({
  width: { ...TIMING, animationName: { from: { width: "0%" } }, transitionProperty: "width" },
  height: { ...TIMING, animationName: { from: { height: "0%" } }, transitionProperty: "height" },
});
