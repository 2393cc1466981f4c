import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacity } from "@/theme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
