import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryTypeDialog } from "@/components/entry-type-dialog/entry-type-dialog";
import type { EntryType, EntryTypeInput } from "@/domain/entry-type";
import { formatTypeLabel } from "@/i18n";
import { useUpdateEntryType } from "../hooks/use-update-entry-type";
import { DeleteTypeButton } from "./delete-type-button";

type Props = { entryType: EntryType; onClose: () => void };

export function EditTypeDialog({ entryType, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const updateEntryType = useUpdateEntryType(entryType);

  async function saveInput(input: EntryTypeInput): Promise<void> {
    await updateEntryType(input);
    onClose();
  }

  return (
    <EntryTypeDialog
      title={formatTypeLabel(t, entryType)}
      initialInput={entryType}
      isBuiltIn={entryType.builtIn}
      saveInput={saveInput}
      onDismiss={onClose}
      footer={!entryType.builtIn && <DeleteTypeButton entryType={entryType} onDeleted={onClose} />}
    />
  );
}
