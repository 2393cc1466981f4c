import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup, DateField, FieldError, FieldRow } from "@/components/ui";
import { addDaysToIsoDate, type IsoDate } from "@/domain/dates";
import { changeStartDate, toggleRosterDate } from "@/domain/entry-draft";
import { useToday } from "@/hooks/use-clock";
import { useProfile } from "@/hooks/use-stored-data";
import { formatDaysUntil } from "@/i18n";
import type { EntryForm } from "../hooks/use-entry-form";
import { DurationField } from "./duration-field";
import { RosterPicker } from "./roster-picker";
import { StartTimeField } from "./start-time-field";

type Props = { form: EntryForm };

function DateShortcuts({ form: { draft, editedEntry, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { enlistDate } = useProfile();
  const dates = [today, addDaysToIsoDate(today, 1)].filter((date) => date >= enlistDate);
  const isRoster = draft.rosterDates !== null;

  return (
    <ChipGroup accessibilityLabel={t("entryForm.dateShortcuts")}>
      {dates.map((date) => (
        <Chip
          key={date}
          label={formatDaysUntil(t, date, today)}
          isSelected={!isRoster && draft.startDate === date}
          onPress={() => updateDraft({ ...changeStartDate(draft, date), rosterDates: null })}
        />
      ))}
      {!editedEntry && (
        <Chip
          label={t("entryForm.severalDays")}
          isSelected={isRoster}
          onPress={() => updateDraft({ rosterDates: draft.rosterDates ?? [] })}
        />
      )}
    </ChipGroup>
  );
}

function SingleDutyFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const error = form.getError("startDate");
  return (
    <>
      <FieldRow widthRatio={1.35}>
        <DateField
          label={t("entryForm.date")}
          date={form.draft.startDate}
          pattern="weekdayDayMonthYear"
          isInvalid={Boolean(error)}
          onChange={(date) => form.updateDraft(changeStartDate(form.draft, date))}
        />
        <StartTimeField form={form} />
      </FieldRow>
      <FieldError message={error} />
      <DateShortcuts form={form} />
    </>
  );
}

function RosterFields({ form, rosterDates }: Props & { rosterDates: IsoDate[] }): ReactNode {
  return (
    <>
      <StartTimeField form={form} />
      <DateShortcuts form={form} />
      <RosterPicker
        initialDate={form.draft.startDate}
        selectedDates={rosterDates}
        onToggleDate={(date) =>
          form.updateDraft({ rosterDates: toggleRosterDate(rosterDates, date) })
        }
      />
      {rosterDates.length > 0 && <FieldError message={form.getError("rosterDates")} />}
    </>
  );
}

export function DutyFields({ form }: Props): ReactNode {
  const { rosterDates, startTime } = form.draft;
  return (
    <>
      {rosterDates ? (
        <RosterFields form={form} rosterDates={rosterDates} />
      ) : (
        <SingleDutyFields form={form} />
      )}
      {startTime !== null && <DurationField form={form} />}
    </>
  );
}
