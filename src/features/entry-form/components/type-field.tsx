import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NewTypeDialog } from "@/components/entry-type-dialog/new-type-dialog";
import { Chip, ChipGroup, FormField } from "@/components/ui";
import { useEntryTypes } from "@/hooks/use-stored-data";
import { formatTypeLabel } from "@/i18n";
import type { EntryForm } from "../hooks/use-entry-form";

type Props = { form: EntryForm };

export function TypeField({ form: { draft, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation();
  const entryTypes = useEntryTypes().filter((entryType) => entryType.kind === draft.kind);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectCreatedType(typeId: string): void {
    setIsDialogOpen(false);
    updateDraft({ type: typeId });
  }

  return (
    <FormField label={t("entryForm.type")}>
      <ChipGroup accessibilityLabel={t("entryForm.type")}>
        {entryTypes.map((entryType) => (
          <Chip
            key={entryType.id}
            label={formatTypeLabel(t, entryType)}
            isSelected={entryType.id === draft.type}
            onPress={() => updateDraft({ type: entryType.id })}
          />
        ))}
        <Chip
          icon="add"
          label={t("entryForm.newType.open")}
          onPress={() => setIsDialogOpen(true)}
        />
      </ChipGroup>
      {isDialogOpen && (
        <NewTypeDialog
          kind={draft.kind}
          onCreate={selectCreatedType}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </FormField>
  );
}
