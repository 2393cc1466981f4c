import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchResultList } from "@/components/search-result-list";
import type { Note } from "@/domain/note";
import { createSearchFilter } from "@/domain/search";
import { NoteRow } from "./note-row";

type Props = { notes: Note[]; query: string };

const filterNotes = createSearchFilter(({ title, body }: Note) => `${title} ${body}`);

export function NoteList({ notes, query }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchResultList
      data={filterNotes(notes, query)}
      renderItem={({ item }) => <NoteRow note={item} />}
      keyExtractor={(note) => note.id}
      // A saved note moves to the top of the list.
      scrollResetKey={`${notes[0]?.updatedAt} ${query}`}
      noResultsMessage={t("notes.noResults")}
    />
  );
}
