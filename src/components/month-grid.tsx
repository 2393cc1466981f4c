import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  addMonthsToIsoMonth,
  listDates,
  listWeeksOfMonth,
  type IsoDate,
  type IsoMonth,
} from "@/domain/dates";
import { formatDate } from "@/i18n";
import { MonthSelector } from "./month-selector";
import { AppText } from "./ui";

type Props = {
  month: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
  renderDay: (date: IsoDate) => ReactNode;
};

// Any week from Monday through Sunday provides the weekday initials.
const SAMPLE_WEEK = listDates("2024-01-01", "2024-01-07");

/** A month with its selector and weekday initials. `renderDay` usually returns a `DayCell`. */
export function MonthGrid({ month, onChangeMonth, renderDay }: Props): ReactNode {
  return (
    <View>
      <MonthSelector
        month={month}
        previousMonth={addMonthsToIsoMonth(month, -1)}
        nextMonth={addMonthsToIsoMonth(month, 1)}
        onChange={onChangeMonth}
      />
      <View aria-hidden style={styles.week}>
        {SAMPLE_WEEK.map((date) => (
          <AppText key={date} variant="label" tone="neutral" style={styles.weekday}>
            {formatDate(date, "weekdayInitial")}
          </AppText>
        ))}
      </View>
      {listWeeksOfMonth(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.day}>
              {date === null ? null : renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center" },
  day: { flex: 1 },
});
