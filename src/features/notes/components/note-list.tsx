import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui";
import type { Note } from "@/domain/note";
import { createSearchFilter } from "@/domain/search";
import { layout, spacing } from "@/theme";
import { NoteRow } from "./note-row";

type Props = { notes: Note[]; query: string };

const filterNotes = createSearchFilter(({ title, body }: Note) => `${title} ${body}`);

export const NoteList = memo(function NoteList({ notes, query }: Props): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Note>>(null);
  const [latestNote] = notes;

  // A saved note moves to the top of the list, and search results start there.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestNote, query]);

  return (
    <FlashList
      ref={listRef}
      data={filterNotes(notes, query)}
      renderItem={({ item }) => <NoteRow note={item} />}
      keyExtractor={(note) => note.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t("notes.noResults.title")}
          message={t("notes.noResults.message")}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: layout.buttonHeight + spacing.xl,
  },
});
