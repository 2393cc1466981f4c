import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EntryKind } from "@/domain/entry";
import { createEntryTypeInput, type EntryTypeInput } from "@/domain/entry-type";
import { useCreateEntryType } from "@/hooks/use-create-entry-type";
import { EntryTypeDialog } from "./entry-type-dialog";

type Props = { kind: EntryKind; onCreate: (typeId: string) => void; onDismiss: () => void };

export function NewTypeDialog({ kind, onCreate, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const createEntryType = useCreateEntryType();

  async function saveInput(input: EntryTypeInput): Promise<void> {
    const entryType = await createEntryType(input);
    onCreate(entryType.id);
  }

  return (
    <EntryTypeDialog
      title={t(`entry.newTypeTitles.${kind}`)}
      saveLabel={t("common.add")}
      initialInput={createEntryTypeInput(kind, "")}
      saveInput={saveInput}
      onDismiss={onDismiss}
    />
  );
}
