import type { ReactNode } from "react";
import { useAnimatedProps } from "react-native-reanimated";
import Svg from "react-native-svg";
import { heroColors } from "@/theme";
import { getPhaseProgress, type Entrance } from "../../entrance";
import { useSlideLayout } from "../../hooks/use-slide-layout";
import { AnimatedPath } from "./animated-path";

type Props = { entrance: Entrance };

const MAX_SIZE = 240;
const SHIELD_PATH = "M44 4q18 12 40 13q2 56 -40 79q-42 -23 -40 -79q22 -1 40 -13z";
const CHECK_PATH = "M27 48l12 13l23 -27";
// Each length is that of its path, rounded up.
const SHIELD_LENGTH = 275;
const CHECK_LENGTH = 55;
const STROKE_PROPS = {
  stroke: heroColors.gold,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

/** Draws the outline of a shield, then a check mark inside it. */
export function CleanRecordSeal({ entrance }: Props): ReactNode {
  const size = Math.min(useSlideLayout().pictureSize.height, MAX_SIZE);
  const shieldProps = useAnimatedProps(() => ({
    strokeDashoffset: SHIELD_LENGTH * (1 - getPhaseProgress(entrance.get(), 0, 0.8)),
  }));
  const checkProps = useAnimatedProps(() => {
    const progress = getPhaseProgress(entrance.get(), 0.8, 0.97);
    // A dash of zero length would still draw its round caps.
    return { strokeDashoffset: CHECK_LENGTH * (1 - progress), strokeOpacity: Math.ceil(progress) };
  });

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <AnimatedPath
        {...STROKE_PROPS}
        d={SHIELD_PATH}
        fill={heroColors.track}
        strokeWidth={4}
        strokeDasharray={SHIELD_LENGTH}
        animatedProps={shieldProps}
      />
      <AnimatedPath
        {...STROKE_PROPS}
        d={CHECK_PATH}
        fill="none"
        strokeWidth={7}
        strokeDasharray={CHECK_LENGTH}
        animatedProps={checkProps}
      />
    </Svg>
  );
}
