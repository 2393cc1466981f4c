import { Fragment, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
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

function WeekdayRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.week}>
      {SAMPLE_WEEK.map((date) => (
        <AppText key={date} variant="label" tone="neutral" style={styles.weekday}>
          {formatDate(t, date, "weekdayInitial")}
        </AppText>
      ))}
    </View>
  );
}

/** A month with its selector and weekday initials. `renderDay` must render a `DayCell`. */
export function MonthGrid({ month, onChangeMonth, renderDay }: Props): ReactNode {
  const weeks = useMemo(() => listWeeksOfMonth(month), [month]);
  return (
    <View>
      <MonthSelector
        month={month}
        previousMonth={addMonthsToIsoMonth(month, -1)}
        nextMonth={addMonthsToIsoMonth(month, 1)}
        onChange={onChangeMonth}
      />
      <WeekdayRow />
      {/* With index keys, a change of month updates the cells instead of mounting new ones. */}
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <Fragment key={dayIndex}>
              {date === null ? <View style={styles.emptyCell} /> : renderDay(date)}
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  weekday: { flex: 1, textAlign: "center" },
  emptyCell: { flex: 1 },
});
