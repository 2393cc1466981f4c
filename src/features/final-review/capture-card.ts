import type { RefObject } from "react";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

const IMAGE_WIDTH_PX = 1080;
const IMAGE_HEIGHT_PX = 1620;

export const CARD_ASPECT_RATIO = IMAGE_WIDTH_PX / IMAGE_HEIGHT_PX;

/** Returns the view of `cardRef` as a base64 PNG. */
export function captureCard(cardRef: RefObject<View | null>): Promise<string> {
  // react-native-view-shot reads `width` and `height` as points on iOS and as pixels on Android.
  const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
  return captureRef(cardRef, {
    format: "png",
    result: "base64",
    width: IMAGE_WIDTH_PX / pixelsPerUnit,
    height: IMAGE_HEIGHT_PX / pixelsPerUnit,
  });
}
