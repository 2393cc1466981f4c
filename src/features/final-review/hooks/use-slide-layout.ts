import { useWindowDimensions } from "react-native";
import { clamp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/theme";
import { CARD_ASPECT_RATIO } from "../capture-card";

export type Size = { width: number; height: number };

type SlideLayout = { pictureSize: Size; numberFontSize: number; cardWidth: number };

const MAX_CONTENT_WIDTH = 420;
const MIN_PICTURE_HEIGHT = 150;
const MAX_PICTURE_HEIGHT = 300;
const MIN_CARD_WIDTH = 280;
const MAX_NUMBER_FONT_SIZE = 128;
const NUMBER_TO_SCREEN_RATIO = 0.16;
/** The header, the headline and the captions. */
const HEIGHT_AROUND_PICTURE = 440;
/** The header and the two buttons. */
const HEIGHT_AROUND_CARD = 200;

/** Returns sizes with which a slide fits the screen. With large text it scrolls. */
export function useSlideLayout(): SlideLayout {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(windowSize.width - 2 * layout.screenMargin, MAX_CONTENT_WIDTH);
  const height = windowSize.height - insets.top - insets.bottom;

  return {
    pictureSize: {
      width,
      height: clamp(height - HEIGHT_AROUND_PICTURE, MIN_PICTURE_HEIGHT, MAX_PICTURE_HEIGHT),
    },
    numberFontSize: Math.min(height * NUMBER_TO_SCREEN_RATIO, MAX_NUMBER_FONT_SIZE),
    cardWidth: clamp((height - HEIGHT_AROUND_CARD) * CARD_ASPECT_RATIO, MIN_CARD_WIDTH, width),
  };
}
