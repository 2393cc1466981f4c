import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryRow } from "@/components/entry-row";
import { AppText, Card, IconTile, ListRow, Section } from "@/components/ui";
import { countDaysBetween, type IsoDate } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { getEntryType, KIND_COLORS } from "@/domain/entry-type";
import { findNextEvent, findNextLeave, isOngoing } from "@/domain/next-event";
import { useCurrentTime, useToday } from "@/hooks/use-clock";
import { useEntries, useEntryTypes } from "@/hooks/use-stored-data";
import { formatDaysUntil } from "@/i18n";

type RowProps = { entry: Entry | null; today: IsoDate };

function NextEventRow({ entry, today }: RowProps): ReactNode {
  const { t } = useTranslation();
  const entryTypes = useEntryTypes();

  if (!entry) {
    return (
      <ListRow
        leading={<IconTile icon="cafe" />}
        title={t("home.nothingNext.title")}
        subtitle={t("home.nothingNext.message")}
      />
    );
  }
  const label = isOngoing(entry, today)
    ? t("home.ongoing")
    : formatDaysUntil(t, entry.startDate, today);
  return (
    <EntryRow
      entry={entry}
      entryType={getEntryType(entryTypes, entry.type)}
      badge={{ label, tone: "gold" }}
    />
  );
}

export function NextUpSection(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  const today = useToday();
  const currentTime = useCurrentTime();
  const nextEvent = findNextEvent(entries, today, currentTime);
  const nextLeave = findNextLeave(entries, today);

  const nextLeaveLabel = nextLeave && (
    <AppText variant="label" tone={KIND_COLORS.leave}>
      {t("home.nextLeave", { count: countDaysBetween(today, nextLeave.startDate) })}
    </AppText>
  );

  return (
    <Section title={t("home.nextUp")} trailing={nextLeaveLabel}>
      <Card>
        <NextEventRow entry={nextEvent} today={today} />
      </Card>
    </Section>
  );
}
