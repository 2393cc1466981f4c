import { useMemo, type ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { addMonthsToIsoMonth, type IsoMonth } from "@/domain/dates";

type Props = { month: IsoMonth; onChangeMonth: (month: IsoMonth) => void; children: ReactNode };

// The axis on which a drag first moves this far decides between a swipe and a scroll.
const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;
const TRANSLATION_RATIO = 0.25;

/** Changes to the adjacent month on a horizontal swipe. */
export function MonthSwipeArea({ month, onChangeMonth, children }: Props): ReactNode {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = useMemo(() => {
    const previousMonth = addMonthsToIsoMonth(month, -1);
    const nextMonth = addMonthsToIsoMonth(month, 1);
    return Gesture.Pan()
      .withTestId("month-swipe")
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({ translationX }) => offsetX.set(translationX * TRANSLATION_RATIO))
      .onEnd(({ translationX }, isCompleted) => {
        offsetX.set(withTiming(0));
        if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
          scheduleOnRN(onChangeMonth, translationX < 0 ? nextMonth : previousMonth);
        }
      });
  }, [month, offsetX, onChangeMonth]);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
