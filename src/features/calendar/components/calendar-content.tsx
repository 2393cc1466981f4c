import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MonthGrid } from "@/components/month-grid";
import { Card } from "@/components/ui";
import { toIsoMonth, type IsoDate, type IsoMonth } from "@/domain/dates";
import { getDefaultDateOfMonth } from "@/domain/default-date";
import type { RecordSnapshot } from "@/hooks/use-record-snapshot";
import { useSettingsStore } from "@/store/settings-store";
import { spacing } from "@/theme";
import { buildCalendarDays, getCalendarDay } from "../calendar-days";
import { CalendarDayCell } from "./calendar-day-cell";
import { CalendarLegend } from "./calendar-legend";
import { DayAgenda } from "./day-agenda";
import { MonthSwipeArea } from "./month-swipe-area";

type Props = {
  record: RecordSnapshot;
  today: IsoDate;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
};

/** The month of `selectedDate`, above the agenda of that date. */
export function CalendarContent({
  record: { profile, entries, entryTypes },
  today,
  selectedDate,
  onSelectDate,
}: Props): ReactNode {
  const hasHolidayMarkers = useSettingsStore((settings) => settings.hasHolidayMarkers);
  const month = toIsoMonth(selectedDate);
  const days = useMemo(
    () => buildCalendarDays(month, { term: profile, entries, hasHolidayMarkers }),
    [month, profile, entries, hasHolidayMarkers],
  );
  const hasEndDate = [...days.values()].some((day) => day.isEndDate);

  function selectMonth(newMonth: IsoMonth): void {
    onSelectDate(getDefaultDateOfMonth(newMonth, today));
  }

  return (
    <>
      <Card style={styles.card}>
        <MonthSwipeArea month={month} onChangeMonth={selectMonth}>
          <MonthGrid
            month={month}
            onChangeMonth={selectMonth}
            renderDay={(date) => (
              <CalendarDayCell
                day={getCalendarDay(days, date)}
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={onSelectDate}
              />
            )}
          />
        </MonthSwipeArea>
        <CalendarLegend hasHolidayMarkers={hasHolidayMarkers} hasEndDate={hasEndDate} />
      </Card>
      <DayAgenda
        day={getCalendarDay(days, selectedDate)}
        entryTypes={entryTypes}
        enlistDate={profile.enlistDate}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xs } });
