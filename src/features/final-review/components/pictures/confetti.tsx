import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { heroColors } from "@/theme";
import { slideColors } from "@/theme/term-colors";
import { getPhaseProgress, type Entrance } from "../../entrance";

type Props = { entrance: Entrance };

const COLORS = [heroColors.gold, heroColors.text, slideColors.leave, slideColors.penalty];
const PIECE_COUNT = 72;
const BURST_RADIUS = 46;
const PIECE_LENGTH = 2.2;
const FINAL_SCALE = 1.8;
const FALL_DISTANCE = 90;
// Successive multiples of this angle spread points evenly over a disc.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns a short line for each piece that has the colour at `colorIndex`. */
function buildPiecePath(colorIndex: number): string {
  let path = "";
  for (let index = colorIndex; index < PIECE_COUNT; index += COLORS.length) {
    const distance = BURST_RADIUS * Math.sqrt((index + 1) / PIECE_COUNT);
    const angle = index * GOLDEN_ANGLE;
    const rotation = index ** 2;
    path += `M${distance * Math.cos(angle)} ${distance * Math.sin(angle)}`;
    path += `l${PIECE_LENGTH * Math.cos(rotation)} ${PIECE_LENGTH * Math.sin(rotation)}`;
  }
  return path;
}

/** Bursts over the slide, falls and has faded out when `entrance` ends. */
export function Confetti({ entrance }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const burstStyle = useAnimatedStyle(() => {
    const progress = entrance.get();
    return {
      opacity: 1 - getPhaseProgress(progress, 0.8, 1),
      transform: [
        { translateY: FALL_DISTANCE * progress ** 3 },
        { scale: FINAL_SCALE * Math.sqrt(progress) },
      ],
    };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={burstStyle}>
        <Svg width={width} height={width} viewBox="-50 -50 100 100">
          {COLORS.map((color, index) => (
            <Path key={color} d={buildPiecePath(index)} stroke={color} strokeWidth={1} />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: "hidden", pointerEvents: "none" },
});
