import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LegendItem } from "@/components/legend-item";
import { ENTRY_KINDS } from "@/domain/entry";
import { spacing } from "@/theme";
import { DayMarker } from "./day-marker";

type Props = { hasHolidayMarkers: boolean; hasEndDate: boolean };

/** Hidden from screen readers, because the label of each day names its markers. */
export function CalendarLegend({ hasHolidayMarkers, hasEndDate }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRY_KINDS.map((kind) => (
        <LegendItem
          key={kind}
          marker={<DayMarker name={kind} />}
          label={t(`entry.kinds.${kind}`)}
        />
      ))}
      {hasHolidayMarkers && (
        <LegendItem marker={<DayMarker name="holiday" />} label={t("calendar.holidayLegend")} />
      )}
      {hasEndDate && (
        <LegendItem marker={<DayMarker name="endDate" />} label={t("profile.endDate")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
    padding: spacing.sm,
  },
});
