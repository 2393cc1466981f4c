import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDayOfMonth, type IsoDate } from "@/domain/dates";
import { formatDate } from "@/i18n";
import { createStyleHook, fonts, layout, radius, useTheme } from "@/theme";
import { AppText, Touchable } from "./ui";

type Props = {
  date: IsoDate;
  /** `checkbox` where several dates can be selected. */
  role: "radio" | "checkbox";
  isToday: boolean;
  isSelected: boolean;
  isDisabled?: boolean;
  /** The spoken equivalent of `children`. */
  spokenDetails?: string;
  onPress: (date: IsoDate) => void;
  /** Markers, drawn below the day number. */
  children?: ReactNode;
};

export function DayCell({
  date,
  role,
  isToday,
  isSelected,
  isDisabled = false,
  spokenDetails,
  onPress,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const spokenParts = [
    formatDate(date, "longWeekdayDayMonth"),
    isToday && t("common.today"),
    spokenDetails,
  ];

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={spokenParts.filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          color={isSelected ? colors.onBrand : colors.text}
          maxFontSizeMultiplier={1.3}
          style={styles.number}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { minHeight: layout.minTouchSize, alignItems: "center", justifyContent: "center" },
  circle: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radius.pill,
  },
  today: { borderColor: colors.brand },
  selected: { backgroundColor: colors.brand },
  number: { fontFamily: fonts.bold },
}));
