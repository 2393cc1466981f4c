import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DateField, FieldError, FieldRow, ListRow } from "@/components/ui";
import { countInclusiveDays } from "@/domain/dates";
import { changeEndDate, changeStartDate } from "@/domain/entry-draft";
import type { EntryForm } from "../hooks/use-entry-form";
import { DaysStepper } from "./days-stepper";

type Props = { form: EntryForm };

/** The date range and the days counted of a leave or a penalty. */
export function PeriodFields({ form: { draft, getError, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation();
  const isEdited =
    draft.days !== "" && Number(draft.days) !== countInclusiveDays(draft.startDate, draft.endDate);

  return (
    <>
      <FieldRow>
        <DateField
          label={t("entryForm.startDate")}
          date={draft.startDate}
          isInvalid={Boolean(getError("startDate"))}
          onChange={(date) => updateDraft(changeStartDate(draft, date))}
        />
        <DateField
          label={t("entryForm.endDate")}
          date={draft.endDate}
          isInvalid={Boolean(getError("endDate"))}
          onChange={(date) => updateDraft(changeEndDate(draft, date))}
        />
      </FieldRow>
      <FieldError message={getError("startDate")} />
      <FieldError message={getError("endDate")} />
      <Card>
        <ListRow
          title={t("entryForm.days.label")}
          subtitle={t(isEdited ? "entryForm.days.edited" : "entryForm.days.computed")}
          trailing={<DaysStepper text={draft.days} onChange={(days) => updateDraft({ days })} />}
        />
      </Card>
      <FieldError message={getError("days")} />
    </>
  );
}
