import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook, layout, radius, spacing } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one option of a radio group. Without it, the chip is a button. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, icon, isSelected }: Props): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? "brand" : "neutral";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="control" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const VERTICAL_INSET = 3;

const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: { maxWidth: "100%", paddingVertical: VERTICAL_INSET },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: layout.minTouchSize - 2 * VERTICAL_INSET,
    paddingHorizontal: spacing.md,
    minWidth: layout.minTouchSize,
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  label: { flexShrink: 1 },
}));
