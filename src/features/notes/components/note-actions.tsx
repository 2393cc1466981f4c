import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button } from "@/components/ui";
import type { Note } from "@/domain/note";
import { formatDateTime } from "@/i18n";
import { spacing } from "@/theme";
import { useNoteMutations } from "../hooks/use-note-mutations";

type Props = { note: Note; onDeleted: () => void };

export function NoteActions({ note, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { deleteNote } = useNoteMutations();

  async function deleteEditedNote(): Promise<void> {
    if (await deleteNote(note)) {
      onDeleted();
    }
  }

  return (
    <View style={styles.row}>
      <AppText variant="secondary" tone="neutral" style={styles.date}>
        {t("notes.savedAt", { dateTime: formatDateTime(t, note.updatedAt) })}
      </AppText>
      <Button
        variant="dangerSecondary"
        size="small"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={deleteEditedNote}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  date: { flexGrow: 1, flexBasis: 120 },
});
