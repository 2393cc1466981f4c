import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormContent, SaveFooter, Screen, SegmentedControl, TextField } from "@/components/ui";
import { ENTRY_KINDS } from "@/domain/entry";
import { useFormExit } from "@/hooks/use-form-exit";
import type { ScreenProps } from "@/navigation/routes";
import { DutyFields } from "../components/duty-fields";
import { EntryActions } from "../components/entry-actions";
import { EntrySwitches } from "../components/entry-switches";
import { EntryWarnings } from "../components/entry-warnings";
import { LeavePreview } from "../components/leave-preview";
import { PeriodFields } from "../components/period-fields";
import { TypeField } from "../components/type-field";
import { useEntryForm } from "../hooks/use-entry-form";

export function EntryFormScreen({ route }: ScreenProps<"EntryForm">): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm(route.params);
  const [isDeleted, setIsDeleted] = useState(false);
  useFormExit({ isDirty: form.isDirty, isFinished: isDeleted || form.saveStatus === "saved" });
  const { draft, editedEntry } = form;

  return (
    <Screen footer={<SaveFooter form={form} />}>
      <FormContent>
        <SegmentedControl
          accessibilityLabel={t("entryForm.kind")}
          options={ENTRY_KINDS}
          value={draft.kind}
          getLabel={(kind) => t(`entry.kinds.${kind}`)}
          onChange={form.selectKind}
        />
        <TypeField form={form} />
        {draft.kind === "duty" ? <DutyFields form={form} /> : <PeriodFields form={form} />}
        {draft.kind === "leave" && <LeavePreview form={form} />}
        <EntryWarnings form={form} />
        <TextField
          multiline
          label={t("entryForm.note")}
          placeholder={t("common.optional")}
          value={draft.note}
          error={form.getError("note")}
          onChangeText={(note) => form.updateDraft({ note })}
        />
        <EntrySwitches form={form} />
        {editedEntry && <EntryActions entry={editedEntry} onDeleted={() => setIsDeleted(true)} />}
      </FormContent>
    </Screen>
  );
}
