import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { SwipeToDelete } from "@/components/swipe-to-delete";
import { AppText, Card } from "@/components/ui";
import { getNotePreview, type Note } from "@/domain/note";
import { formatDateTime, joinLabelParts } from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { createStyleHook, spacing } from "@/theme";
import { useNoteMutations } from "../hooks/use-note-mutations";

type Props = { note: Note };

export const NoteRow = memo(function NoteRow({ note }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { deleteNote } = useNoteMutations();
  const { heading, excerpt } = getNotePreview(note);
  const dateText = formatDateTime(t, note.updatedAt);

  return (
    <Card style={styles.card}>
      <SwipeToDelete itemId={note.id} itemLabel={heading} onDelete={() => deleteNote(note)}>
        <Pressable
          role="button"
          aria-label={joinLabelParts([heading, dateText, excerpt])}
          onPress={() => navigation.navigate("NoteForm", { noteId: note.id })}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          <AppText variant="rowTitle" numberOfLines={2}>
            {heading}
          </AppText>
          {excerpt ? (
            <AppText tone="neutral" numberOfLines={2}>
              {excerpt}
            </AppText>
          ) : null}
          <AppText variant="label" tone="brand">
            {dateText}
          </AppText>
        </Pressable>
      </SwipeToDelete>
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: { marginTop: spacing.sm, marginBottom: spacing.xs },
  content: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
