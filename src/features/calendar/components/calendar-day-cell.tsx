import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DayCell } from "@/components/day-cell";
import { getHolidayName } from "@/data/holidays";
import type { IsoDate } from "@/domain/dates";
import { ENTRY_KINDS } from "@/domain/entry";
import { KIND_COLORS } from "@/domain/entry-type";
import { joinLabelParts } from "@/i18n";
import { createStyleHook, radius } from "@/theme";
import type { CalendarDay } from "../calendar-days";
import { DayMarker } from "./day-marker";

type Props = {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: IsoDate) => void;
};

export const CalendarDayCell = memo(function CalendarDayCell({
  day: { date, entries, holiday, isEndDate, leaveSegment },
  ...cellProps
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const kinds = ENTRY_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind));
  const spokenParts = [
    ...kinds.map((kind) => t(`entry.kinds.${kind}`)),
    holiday && getHolidayName(holiday, i18n.language),
    isEndDate && t("profile.endDate"),
  ];

  return (
    <DayCell {...cellProps} role="radio" date={date} spokenDetails={joinLabelParts(spokenParts)}>
      {leaveSegment && (
        <View
          style={[
            styles.leaveSegment,
            leaveSegment.isFirst && styles.firstSegment,
            leaveSegment.isLast && styles.lastSegment,
          ]}
        />
      )}
      {holiday && (
        <View style={styles.holidayMarker}>
          <DayMarker name="holiday" />
        </View>
      )}
      {isEndDate && (
        <View style={styles.endDateMarker}>
          <DayMarker name="endDate" />
        </View>
      )}
      {kinds.length > 0 && (
        <View style={styles.markerRow}>
          {kinds.map((kind) => (
            <DayMarker key={kind} name={kind} />
          ))}
        </View>
      )}
    </DayCell>
  );
});

const useStyles = createStyleHook(({ tones }) => ({
  leaveSegment: {
    position: "absolute",
    top: 1,
    right: 0,
    bottom: 1,
    left: 0,
    backgroundColor: tones[KIND_COLORS.leave].background,
  },
  firstSegment: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  lastSegment: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  holidayMarker: { position: "absolute", top: -4, right: 0 },
  endDateMarker: { position: "absolute", top: -4, left: 0 },
  markerRow: {
    position: "absolute",
    bottom: 0,
    height: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
  },
}));
