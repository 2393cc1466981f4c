import { Extrapolation, interpolate, type SharedValue } from "react-native-reanimated";

/** Runs from 0 to 1 as a slide appears. Every animation of the slide derives from it. */
export type Entrance = SharedValue<number>;

const STAGGER_FRACTION = 0.4;

/** Returns 0 until `progress` reaches `start`, and rises to 1 as it reaches `end`. */
export function getPhaseProgress(progress: number, start: number, end: number): number {
  "worklet";
  return interpolate(progress, [start, end], [0, 1], Extrapolation.CLAMP);
}

/** Returns the progress of item `index` when `itemCount` items start one after another. */
export function getStaggeredProgress(progress: number, index: number, itemCount: number): number {
  "worklet";
  const start = (STAGGER_FRACTION * index) / itemCount;
  return getPhaseProgress(progress, start, start + 1 - STAGGER_FRACTION);
}
