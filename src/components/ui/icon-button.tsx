import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { layout, radius, useTheme, type Tone } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone = "brand",
  isFilled = false,
  isDisabled = false,
}: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTouchSize,
    height: layout.minTouchSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
});
