import type { TFunction } from "i18next";
import {
  countDaysBetween,
  toIsoDate,
  toIsoTime,
  type IsoDate,
  type IsoTimestamp,
} from "@/domain/dates";
import type { ServiceRecord } from "@/domain/service-record";
import { formatDateTime } from "@/i18n";

const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** Returns "38 KB" or "1.2 MB". */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < KILOBYTES_PER_MEGABYTE) {
    return t("backup.kilobytes", { size: kilobytes });
  }
  return t("backup.megabytes", { size: kilobytes / KILOBYTES_PER_MEGABYTE });
}

/** Returns "Today, 09:00", "Yesterday, 21:40" or "31 Dec 2026, 18:05". */
export function formatRelativeDateTime(
  t: TFunction,
  timestamp: IsoTimestamp,
  today: IsoDate,
): string {
  const dateTime = new Date(timestamp);
  const time = toIsoTime(dateTime);
  const ageDays = countDaysBetween(toIsoDate(dateTime), today);
  if (ageDays === 0) {
    return t("backup.today", { time });
  }
  return ageDays === 1 ? t("backup.yesterday", { time }) : formatDateTime(t, timestamp);
}

/** Returns "63 entries and 1 note". */
export function formatContents(
  t: TFunction,
  { entries, notes }: Pick<ServiceRecord, "entries" | "notes">,
): string {
  return t("backup.contents", {
    entries: t("common.entryCount", { count: entries.length }),
    notes: t("common.noteCount", { count: notes.length }),
  });
}
