import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, FieldRow } from "@/components/ui";
import type { Entry } from "@/domain/entry";
import { getEntryType } from "@/domain/entry-type";
import { useEntryMutations } from "@/hooks/use-entry-mutations";
import { useEntryTypes } from "@/hooks/use-stored-data";
import { useAppNavigation } from "@/navigation/use-app-navigation";

type Props = { entry: Entry; onDeleted: () => void };

export function EntryActions({ entry, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entryTypes = useEntryTypes();
  const { deleteEntry } = useEntryMutations();

  async function deleteEditedEntry(): Promise<void> {
    const isDeleted = await deleteEntry(entry, getEntryType(entryTypes, entry.type));
    if (isDeleted) {
      onDeleted();
    }
  }

  return (
    <FieldRow>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t("entryForm.duplicate")}
        onPress={() => navigation.replace("EntryForm", { mode: "duplicate", entryId: entry.id })}
      />
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={deleteEditedEntry}
      />
    </FieldRow>
  );
}
