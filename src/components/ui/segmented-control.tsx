import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook, layout, radius, shadows, spacing } from "@/theme";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

type Props<Option> = {
  accessibilityLabel: string;
  options: readonly Option[];
  value: Option | null;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
};

export function SegmentedControl<Option extends string | number>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: Props<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText
            variant="control"
            tone={option === value ? "brand" : "neutral"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const TRACK_PADDING = 2;

const useStyles = createStyleHook(({ colors, mode }) => ({
  track: {
    flexDirection: "row",
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: layout.minTouchSize,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: {
    borderColor: mode === "dark" ? colors.brand : colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
