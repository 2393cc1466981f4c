import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import type { IsoMonth } from "@/domain/dates";
import { formatDate } from "@/i18n";
import { heroColors, spacing } from "@/theme";

type Props = { months: IsoMonth[]; highlightedMonth: IsoMonth; slotWidth: number };

const MIN_NAME_WIDTH = 32;
const MIN_INITIAL_WIDTH = 14;

/** Shows each month's short name or initial, or only the first and last months, as space allows. */
export function MonthAxis({ months, highlightedMonth, slotWidth }: Props): ReactNode {
  const { t } = useTranslation();
  const canLabelAll = slotWidth >= MIN_INITIAL_WIDTH;
  const labelledMonths = canLabelAll ? months : [...months.slice(0, 1), ...months.slice(-1)];

  function formatLabel(month: IsoMonth): string {
    if (!canLabelAll) {
      return formatDate(t, month, "shortMonthYear");
    }
    const name = formatDate(t, month, "shortMonth");
    return slotWidth >= MIN_NAME_WIDTH ? name : name.charAt(0);
  }

  return (
    <View style={styles.axis}>
      {labelledMonths.map((month) => (
        <AppText
          key={month}
          variant="label"
          color={month === highlightedMonth ? heroColors.goldText : heroColors.label}
          allowFontScaling={false}
          style={canLabelAll && styles.slot}
        >
          {formatLabel(month)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingTop: spacing.sm,
    borderTopWidth: 2,
    borderTopColor: heroColors.track,
  },
  slot: { flex: 1, textAlign: "center" },
});
