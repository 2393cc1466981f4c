import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { layout, radius, spacing, useTheme, type Theme } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Variant = "primary" | "secondary" | "danger" | "dangerSecondary";

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: "regular" | "small";
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getVariantColors({ colors, tones }: Theme, variant: Variant): Theme["tones"]["brand"] {
  return {
    primary: { background: colors.brand, foreground: colors.onBrand },
    secondary: tones.brand,
    danger: { background: tones.red.foreground, foreground: colors.onBrand },
    dangerSecondary: tones.red,
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  const theme = useTheme();
  const { background, foreground } = getVariantColors(theme, variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) {
          onPress();
        }
      }}
      style={[styles.button, styles[size], { backgroundColor: background }, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={size === "small" ? 17 : 20} color={foreground} />}
      <AppText
        variant={size === "small" ? "control" : "rowTitle"}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: layout.buttonHeight,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.control,
  },
  small: {
    minHeight: layout.minTouchSize,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
