import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  FloatingButton,
  Screen,
  ScrollContent,
  SearchInput,
} from "@/components/ui";
import { useNotes } from "@/hooks/use-stored-data";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { layout, spacing } from "@/theme";
import { NoteList } from "../components/note-list";

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const notes = useNotes();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);

  function openNewNote(): void {
    // An active query could hide the note once it is saved.
    setQuery("");
    navigation.navigate("NoteForm", {});
  }

  const buttonProps = { icon: "add", label: t("notes.add"), onPress: openNewNote } as const;

  if (notes.length === 0) {
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="document-text-outline"
            title={t("notes.empty.title")}
            message={t("notes.empty.message")}
            action={<Button {...buttonProps} />}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen floatingButton={<FloatingButton {...buttonProps} />}>
      <View style={styles.search}>
        <SearchInput placeholder={t("notes.search")} query={query} onChange={setQuery} />
      </View>
      <NoteList notes={notes} query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: layout.screenMargin,
    marginTop: spacing.xs,
    marginBottom: spacing.xs,
  },
});
