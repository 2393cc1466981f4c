import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EntryRow } from "@/components/entry-row";
import { AppText, Button, IconTile, ListCard, ListRow } from "@/components/ui";
import { getHolidayName } from "@/data/holidays";
import type { IsoDate } from "@/domain/dates";
import { getEntryType, type EntryType } from "@/domain/entry-type";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { formatDate } from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { spacing } from "@/theme";
import type { CalendarDay } from "../calendar-days";
import { MARKER_ICONS } from "./day-marker";

type Props = { day: CalendarDay; entryTypes: EntryType[]; enlistDate: IsoDate };
type EmptyRowProps = { date: IsoDate; enlistDate: IsoDate };

function EmptyDayRow({ date, enlistDate }: EmptyRowProps): ReactNode {
  const { t } = useTranslation();
  const reason = date < enlistDate ? "beforeEnlistment" : "emptyDay";
  return (
    <ListRow
      leading={<IconTile icon="calendar-clear-outline" tone="neutral" />}
      title={t(`calendar.${reason}.title`)}
      subtitle={t(`calendar.${reason}.message`, {
        date: formatDate(t, enlistDate, "dayMonthYear"),
      })}
    />
  );
}

export function DayAgenda({ day, entryTypes, enlistDate }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const { date, entries, holiday, isEndDate } = day;
  const isEmpty = entries.length === 0 && !holiday && !isEndDate;

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {formatDate(t, date, isCompact ? "weekdayDayMonth" : "longWeekdayDayMonth")}
        </AppText>
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t("common.add")}
          accessibilityLabel={t("entry.add")}
          isDisabled={date < enlistDate}
          onPress={() => navigation.navigate("EntryForm", { mode: "create", date })}
        />
      </View>
      <ListCard>
        {isEndDate && (
          <ListRow
            leading={<IconTile {...MARKER_ICONS.endDate} />}
            title={t("calendar.lastDay")}
            subtitle={t("profile.dischargeHint")}
          />
        )}
        {holiday && (
          <ListRow
            leading={<IconTile {...MARKER_ICONS.holiday} />}
            title={getHolidayName(holiday, i18n.language)}
            subtitle={t("calendar.holidayCaption")}
          />
        )}
        {/* With index keys, selecting another day updates the rows instead of mounting new ones. */}
        {entries.map((entry, index) => (
          <EntryRow
            key={index}
            entry={entry}
            entryType={getEntryType(entryTypes, entry.type)}
            hasDutyDate={false}
          />
        ))}
        {isEmpty && <EmptyDayRow date={date} enlistDate={enlistDate} />}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
