import type { ReactNode } from "react";
import { Pressable, View, type AccessibilityProps } from "react-native";
import { createStyleHook, spacing, type Tone } from "@/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";

type Props = AccessibilityProps & {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: Props): ReactNode {
  const styles = useStyles();
  const text = (
    <View style={styles.text}>
      <AppText variant="rowTitle" tone={titleTone}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" tone="neutral" numberOfLines={subtitleLineCount}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {leading}
        {text}
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {leading}
      {text}
      {trailing ?? <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: 11,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
}));
