import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Dialog, DialogActions, SaveButton, SaveFailureNotice, TextField } from "@/components/ui";
import type { EntryKind } from "@/domain/entry";
import { createEntryTypeInput, createLabelFieldSchema } from "@/domain/entry-type";
import { useCreateEntryType } from "@/hooks/use-create-entry-type";
import { useDraftForm } from "@/hooks/use-draft-form";

type Props = {
  kind: EntryKind;
  existingLabels: string[];
  onCreate: (typeId: string) => void;
  onDismiss: () => void;
};

export function NewTypeDialog({ kind, existingLabels, onCreate, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const createEntryType = useCreateEntryType();
  const form = useDraftForm({
    schema: z.object({ label: createLabelFieldSchema(existingLabels) }),
    initialDraft: { label: "" },
    async saveOutput({ label }) {
      const entryType = await createEntryType(createEntryTypeInput(kind, label));
      onCreate(entryType.id);
    },
  });

  return (
    <Dialog title={t(`entry.newTypeTitles.${kind}`)} onDismiss={onDismiss}>
      <TextField
        autoFocus
        label={t("entry.typeName")}
        value={form.draft.label}
        error={form.getError("label")}
        onChangeText={(label) => form.updateDraft({ label })}
        onSubmitEditing={form.submitDraft}
      />
      <SaveFailureNotice form={form} />
      <DialogActions
        onCancel={onDismiss}
        confirmButton={<SaveButton form={form} label={t("common.add")} />}
      />
    </Dialog>
  );
}
