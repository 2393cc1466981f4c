import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { heroColors, spacing } from "@/theme";

type Props = { percent: number; accessibilityLabel: string; children: ReactNode };

const SIZE = 216;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FILL_DURATION_MS = 900;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ percent, accessibilityLabel, children }: Props): ReactNode {
  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(
      withTiming(percent / 100, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [fraction, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={heroColors.track} />
          {percent > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={heroColors.gold}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: spacing.sm,
  },
  // An SVG circle starts at 3 o'clock; the rotation moves the start to 12 o'clock.
  arcs: { position: "absolute", top: 0, left: 0, transform: [{ rotate: "-90deg" }] },
});
