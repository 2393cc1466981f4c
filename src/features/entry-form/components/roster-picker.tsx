import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DayCell } from "@/components/day-cell";
import { MonthGrid } from "@/components/month-grid";
import { AppText, Card } from "@/components/ui";
import { toIsoMonth, type IsoDate } from "@/domain/dates";
import { useToday } from "@/hooks/use-clock";
import { useProfile } from "@/hooks/use-stored-data";
import { spacing } from "@/theme";

type Props = {
  initialDate: IsoDate;
  selectedDates: IsoDate[];
  onToggleDate: (date: IsoDate) => void;
};

export function RosterPicker({ initialDate, selectedDates, onToggleDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { enlistDate } = useProfile();
  const today = useToday();
  const [month, setMonth] = useState(toIsoMonth(initialDate));

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        renderDay={(date) => (
          <DayCell
            role="checkbox"
            date={date}
            isToday={date === today}
            isSelected={selectedDates.includes(date)}
            isDisabled={date < enlistDate}
            onPress={onToggleDate}
          />
        )}
      />
      <AppText variant="label" tone="neutral" style={styles.caption}>
        {selectedDates.length === 0
          ? t("validation.rosterEmpty")
          : t("entryForm.selectedDayCount", { count: selectedDates.length })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  caption: { padding: spacing.xs, textAlign: "center" },
});
