import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { heroColors, radius, spacing } from "@/theme";
import type { Playback } from "../hooks/use-playback";

type Props = { playback: Playback };

type TimerProps = { isRunning: boolean; onEnd: () => void };

const SLIDE_DURATION_MS = 7000;

/** Fills over the duration of a slide, then calls `onEnd`. It resumes from where it stopped. */
function TimerSegment({ isRunning, onEnd }: TimerProps): ReactNode {
  const fraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timing = {
      duration: SLIDE_DURATION_MS * (1 - fraction.get()),
      easing: Easing.linear,
      // By default, an app that started with reduced motion would end the timer at once.
      reduceMotion: ReduceMotion.Never,
    };
    fraction.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onEnd);
        }
      }),
    );
    return () => cancelAnimation(fraction);
  }, [fraction, isRunning, onEnd]);

  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.filled, styles.timerFill, fillStyle]} />
    </View>
  );
}

export function ProgressSegments({ playback }: Props): ReactNode {
  const { t } = useTranslation();
  const { slideIndex, slideCount, isTimerRunning, showNextSlide } = playback;
  const hasTimer = playback.isAnimated && !playback.isLastSlide;

  return (
    <View
      accessible
      role="img"
      aria-label={t("finalReview.position", { number: slideIndex + 1, total: slideCount })}
      style={styles.row}
    >
      {Array.from({ length: slideCount }, (_, index) =>
        hasTimer && index === slideIndex ? (
          <TimerSegment key={index} isRunning={isTimerRunning} onEnd={showNextSlide} />
        ) : (
          <View key={index} style={[styles.segment, index <= slideIndex && styles.filled]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  segment: {
    flex: 1,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: heroColors.track,
    overflow: "hidden",
  },
  filled: { backgroundColor: heroColors.text },
  timerFill: { flex: 1, transformOrigin: "left" },
});
