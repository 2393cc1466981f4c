import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryRow } from "@/components/entry-row";
import { SwipeToDelete } from "@/components/swipe-to-delete";
import { CardSegment } from "@/components/ui";
import type { Entry } from "@/domain/entry";
import type { EntryType } from "@/domain/entry-type";
import { useEntryMutations } from "@/hooks/use-entry-mutations";
import { formatTypeLabel } from "@/i18n";

type Props = {
  entry: Entry;
  entryType: EntryType;
  hasSyncState: boolean;
  isFirst: boolean;
  isLast: boolean;
};

export const LogRow = memo(function LogRow({
  entry,
  entryType,
  hasSyncState,
  isFirst,
  isLast,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { deleteEntry } = useEntryMutations();

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete
        itemId={entry.id}
        itemLabel={formatTypeLabel(t, entryType)}
        onDelete={() => deleteEntry(entry, entryType)}
      >
        <EntryRow entry={entry} entryType={entryType} hasSyncState={hasSyncState} />
      </SwipeToDelete>
    </CardSegment>
  );
});
