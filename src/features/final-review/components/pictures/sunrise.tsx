import type { ReactNode } from "react";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { heroColors, useTheme } from "@/theme";
import { slideColors } from "@/theme/term-colors";
import { getPhaseProgress, getStaggeredProgress, type Entrance } from "../../entrance";
import { useSlideLayout } from "../../hooks/use-slide-layout";
import { AnimatedPath, EMPTY_PATH } from "./animated-path";

type Props = { rayCount: number; entrance: Entrance };

const VIEW_WIDTH = 350;
const VIEW_HEIGHT = 210;
const SUN_X = VIEW_WIDTH / 2;
const SUN_Y = 172;
const SUN_RADIUS = 96;
const RISE_DISTANCE = VIEW_HEIGHT - SUN_Y + SUN_RADIUS;
const RAY_INNER_RADIUS = 116;
const RAY_LENGTH = 48;
const MAX_RAY_COUNT = 36;
const HOUSE_PATH = "M129 210v-52h-14l60 -50l28 23v-15h14v27l18 15h-14v52z";
const DOOR_PATH = "M163 210v-28a12 12 0 0 1 24 0v28z";
const HORIZON_PATH = `M0 ${VIEW_HEIGHT}h${VIEW_WIDTH}`;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Spreads `rayCount` rays over a half circle. They grow from left to right. */
function buildRayPath(rayCount: number, progress: number): string {
  "worklet";
  let path = EMPTY_PATH;
  for (let index = 0; index < rayCount; index += 1) {
    const angle = Math.PI * (1 + (index + 0.5) / rayCount);
    const length = RAY_LENGTH * getStaggeredProgress(progress, index, rayCount);
    const x = Math.cos(angle);
    const y = Math.sin(angle);
    if (length > 0) {
      path += `M${SUN_X + x * RAY_INNER_RADIUS} ${SUN_Y + y * RAY_INNER_RADIUS}`;
      path += `l${(x * length).toFixed(1)} ${(y * length).toFixed(1)}`;
    }
  }
  return path;
}

/** The sun rises behind a house and sends out `rayCount` rays, up to `MAX_RAY_COUNT`. */
export function Sunrise({ rayCount, entrance }: Props): ReactNode {
  const [, houseColor] = useTheme().heroGradient;
  const { width, height } = useSlideLayout().pictureSize;
  const visibleRayCount = Math.min(rayCount, MAX_RAY_COUNT);

  const sunProps = useAnimatedProps(() => ({
    cy: SUN_Y + RISE_DISTANCE * (1 - getPhaseProgress(entrance.get(), 0, 0.7)) ** 2,
  }));
  const rayProps = useAnimatedProps(() => ({
    d: buildRayPath(visibleRayCount, getPhaseProgress(entrance.get(), 0.4, 1)),
  }));

  return (
    <Svg
      aria-hidden
      width={width}
      height={Math.min(height, (width * VIEW_HEIGHT) / VIEW_WIDTH)}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <AnimatedPath
        stroke={slideColors.leave}
        strokeWidth={7}
        strokeLinecap="round"
        animatedProps={rayProps}
      />
      <AnimatedCircle cx={SUN_X} r={SUN_RADIUS} fill={heroColors.gold} animatedProps={sunProps} />
      <Path d={HOUSE_PATH} fill={houseColor} />
      <Path d={DOOR_PATH} fill={heroColors.goldText} />
      <Path d={HORIZON_PATH} stroke={slideColors.leave} strokeWidth={6} />
    </Svg>
  );
}
