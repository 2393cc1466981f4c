import { useLayoutEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStyleHook, useTheme } from "@/theme";
import { AppText, Icon, Touchable } from "./ui";

type Props = {
  itemId: string;
  /** Names the item in the accessible label of the Delete button. */
  itemLabel: string;
  onDelete: () => void;
  children: ReactNode;
};

const BUTTON_WIDTH = 88;
const FULL_SWIPE_DISTANCE = 180;
const ACTIVATION_DISTANCE = 12;
const SNAP_ANIMATION = { duration: 160 };

function DeleteButton({ itemLabel, onDelete }: Pick<Props, "itemLabel" | "onDelete">): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Touchable
        aria-label={t("common.deleteItem", { item: itemLabel })}
        onPress={onDelete}
        style={styles.button}
      >
        <Icon name="trash" color={colors.onBrand} />
        <AppText variant="label" color={colors.onBrand} maxFontSizeMultiplier={1.3}>
          {t("common.delete")}
        </AppText>
      </Touchable>
    </View>
  );
}

/**
 * A short swipe to the left reveals a Delete button, and a long one deletes. `ReanimatedSwipeable`
 * mounts six animated views and two gestures for each row, which makes a list slow to open.
 */
export function SwipeToDelete({ itemId, itemLabel, onDelete, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // FlashList recycles rows, so an open row must close when it receives another item.
  if (openItemId !== null && !isOpen) {
    setOpenItemId(null);
  }
  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  function closeRow(): void {
    "worklet";
    offset.set(
      withTiming(0, SNAP_ANIMATION, (isFinished) => {
        "worklet";
        if (isFinished) {
          scheduleOnRN(setOpenItemId, null);
        }
      }),
    );
  }

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${itemLabel}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      "worklet";
      scheduleOnRN(setOpenItemId, itemId);
    })
    .onChange(({ changeX }) => {
      "worklet";
      offset.set(Math.min(0, offset.get() + changeX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      "worklet";
      if (isCompleted && translationX < -FULL_SWIPE_DISTANCE) {
        scheduleOnRN(onDelete);
      }
      if (translationX < 0) {
        offset.set(withTiming(-BUTTON_WIDTH, SNAP_ANIMATION));
      } else {
        closeRow();
      }
    });

  return (
    <View>
      {isOpen && <DeleteButton itemLabel={itemLabel} onDelete={onDelete} />}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>
          {children}
          {isOpen && (
            <Pressable accessible={false} onPress={closeRow} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  background: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    backgroundColor: tones.red.foreground,
  },
  button: { flex: 1, width: BUTTON_WIDTH, alignItems: "center", justifyContent: "center" },
}));
