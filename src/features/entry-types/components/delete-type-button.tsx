import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { deleteUnusedEntryType } from "@/db/entry-type-repository";
import type { EntryType } from "@/domain/entry-type";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { playHapticFeedback } from "@/lib/haptics";
import { showMessage } from "@/store/snackbar-store";

type Props = { entryType: EntryType; onDeleted: () => void };

/** Deletes `entryType`, or is replaced by the number of entries that use it. */
export function DeleteTypeButton({ entryType: { id, label }, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const queryClient = useQueryClient();
  const deletion = useMutation({
    mutationFn: () => database.runTransaction((sql) => deleteUnusedEntryType(sql, id)),
    onSuccess({ entryCount }) {
      if (entryCount > 0) {
        return;
      }
      queryClient.setQueryData<EntryType[]>(queryKeys.entryTypes, (types = []) =>
        types.filter((entryType) => entryType.id !== id),
      );
      playHapticFeedback();
      showMessage(t("entryTypes.deleted", { type: label }));
      onDeleted();
    },
  });

  const count = deletion.data?.entryCount ?? 0;
  if (count > 0) {
    return (
      <Notice
        severity="warning"
        title={t("entryTypes.inUse.title", { count })}
        message={t("entryTypes.inUse.message", { count })}
      />
    );
  }
  return (
    <>
      {deletion.isError && <Notice severity="error" message={t("common.deleteFailed")} />}
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label={t("entryTypes.delete")}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
}
