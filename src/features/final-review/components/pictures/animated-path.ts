import Animated from "react-native-reanimated";
import { Path } from "react-native-svg";

/** Valid path data that draws nothing. */
export const EMPTY_PATH = "M0 0";

export const AnimatedPath = Animated.createAnimatedComponent(Path);
