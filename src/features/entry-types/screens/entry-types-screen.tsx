import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NewTypeDialog } from "@/components/entry-type-dialog/new-type-dialog";
import {
  Button,
  ListCard,
  Notice,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
} from "@/components/ui";
import { ENTRY_KINDS, type Entry, type EntryKind } from "@/domain/entry";
import type { EntryType } from "@/domain/entry-type";
import { useEntries, useEntryTypes } from "@/hooks/use-stored-data";
import { EditTypeDialog } from "../components/edit-type-dialog";
import { EntryTypeRow } from "../components/entry-type-row";

function countEntriesByType(entries: Entry[]): Map<string, number> {
  const entryCounts = new Map<string, number>();
  for (const { type } of entries) {
    entryCounts.set(type, (entryCounts.get(type) ?? 0) + 1);
  }
  return entryCounts;
}

export function EntryTypesScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<EntryKind>("duty");
  const [isAdding, setIsAdding] = useState(false);
  const [editedType, setEditedType] = useState<EntryType | null>(null);
  const entries = useEntries();
  const entryCounts = useMemo(() => countEntriesByType(entries), [entries]);
  const entryTypes = useEntryTypes().filter((entryType) => entryType.kind === kind);
  const builtInTypes = entryTypes.filter((entryType) => entryType.builtIn);
  const customTypes = entryTypes.filter((entryType) => !entryType.builtIn);

  function renderRow(entryType: EntryType): ReactNode {
    return (
      <EntryTypeRow
        key={entryType.id}
        entryType={entryType}
        entryCount={entryCounts.get(entryType.id) ?? 0}
        onPress={() => setEditedType(entryType)}
      />
    );
  }

  const addButton = (
    <Button icon="add" label={t(`entry.newTypeTitles.${kind}`)} onPress={() => setIsAdding(true)} />
  );

  return (
    <Screen footer={addButton}>
      <ScrollContent>
        <SegmentedControl
          accessibilityLabel={t("entryForm.kind")}
          options={ENTRY_KINDS}
          value={kind}
          getLabel={(option) => t(`entry.kinds.${option}`)}
          onChange={setKind}
        />
        <Section title={t("entryTypes.sections.builtIn")}>
          <ListCard>{builtInTypes.map(renderRow)}</ListCard>
        </Section>
        <Section title={t("entryTypes.sections.custom")}>
          {customTypes.length > 0 ? (
            <ListCard>{customTypes.map(renderRow)}</ListCard>
          ) : (
            <Notice
              severity="info"
              icon="pricetags"
              message={t(`entryTypes.noCustomTypes.${kind}`)}
            />
          )}
        </Section>
      </ScrollContent>
      {isAdding && (
        <NewTypeDialog
          kind={kind}
          onCreate={() => setIsAdding(false)}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {editedType && <EditTypeDialog entryType={editedType} onClose={() => setEditedType(null)} />}
    </Screen>
  );
}
