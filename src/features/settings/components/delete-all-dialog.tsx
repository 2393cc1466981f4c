import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText, Button, Dialog, DialogActions, IconTile, TextField } from "@/components/ui";
import { normalizeSearchText } from "@/domain/search";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useEntries, useNotes } from "@/hooks/use-stored-data";
import { useDeleteAllData } from "../hooks/use-delete-all-data";

type Props = { onClose: () => void };

export function DeleteAllDialog({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const entryCount = useEntries().length;
  const noteCount = useNotes().length;
  const deleteAllData = useDeleteAllData();
  const expectedWord = t("settings.deleteAll.word");

  function isExpectedWord(word: string): boolean {
    return normalizeSearchText(word) === normalizeSearchText(expectedWord);
  }

  const form = useDraftForm({
    schema: z.object({ word: z.string().refine(isExpectedWord) }),
    initialDraft: { word: "" },
    async saveOutput() {
      await deleteAllData();
      onClose();
    },
  });
  const isDeleting = form.saveStatus === "saving";

  function cancelDialog(): void {
    // A queued deletion cannot be cancelled, so the dialog stays until it has run.
    if (!isDeleting) {
      onClose();
    }
  }

  return (
    <Dialog
      leading={<IconTile icon="trash" tone="red" />}
      title={t("settings.deleteAll.title")}
      onDismiss={cancelDialog}
    >
      <AppText tone="neutral">
        {t("settings.deleteAll.message", {
          entries: t("common.entryCount", { count: entryCount }),
          notes: t("common.noteCount", { count: noteCount }),
        })}
      </AppText>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        label={t("settings.deleteAll.prompt", { word: expectedWord })}
        value={form.draft.word}
        onChangeText={(word) => form.updateDraft({ word })}
      />
      <DialogActions
        onCancel={cancelDialog}
        confirmButton={
          <Button
            variant="danger"
            label={t("common.delete")}
            isDisabled={!isExpectedWord(form.draft.word)}
            isBusy={isDeleting}
            onPress={form.submitDraft}
          />
        }
      />
    </Dialog>
  );
}
