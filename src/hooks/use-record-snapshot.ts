import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import type { ServiceRecord } from "@/domain/service-record";
import { useEntries, useEntryTypes, useProfile } from "./use-stored-data";

export type RecordSnapshot = Omit<ServiceRecord, "notes">;

/**
 * Returns the stored record, updated only while the screen has focus. A tab stays mounted when it
 * is hidden, so this keeps its memoized content from rendering after each save.
 */
export function useRecordSnapshot(): RecordSnapshot {
  const profile = useProfile();
  const entries = useEntries();
  const entryTypes = useEntryTypes();
  const isFocused = useIsFocused();
  const record = useMemo(() => ({ profile, entries, entryTypes }), [profile, entries, entryTypes]);
  const [snapshot, setSnapshot] = useState(record);

  if (isFocused && snapshot !== record) {
    setSnapshot(record);
  }
  return snapshot;
}
