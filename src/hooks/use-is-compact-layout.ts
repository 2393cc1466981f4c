import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;

/** Returns whether a narrow screen or a large text size leaves no room for side-by-side content. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
