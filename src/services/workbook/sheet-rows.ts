import type { TFunction } from "i18next";
import { toIsoDate, type IsoDate } from "@/domain/dates";
import { compareEntries, type Entry } from "@/domain/entry";
import { getEntryType, type EntryType } from "@/domain/entry-type";
import { getLeaveBalance } from "@/domain/leave-balance";
import type { ServiceRecord } from "@/domain/service-record";
import { getMonthlySummary, getTotalSummary, listRecordMonths, type Summary } from "@/domain/stats";
import { getTermProgress } from "@/domain/term";
import { formatTypeLabel } from "@/i18n";
import {
  createDateCell,
  createHoursCell,
  createMonthCell,
  createTimeCell,
  splitCellText,
  type Cell,
} from "./cells";

export function buildProfileRows(t: TFunction, record: ServiceRecord, today: IsoDate): Cell[][] {
  const { profile, entries, entryTypes } = record;
  const progress = getTermProgress(profile, entries, today);
  const balance = getLeaveBalance(profile.leaveAllowanceDays, entries, entryTypes, today);
  return [
    [t("workbook.profile.field"), t("workbook.profile.value")],
    [t("profile.name"), profile.name],
    [t("profile.rank"), profile.rank],
    [t("profile.unit"), profile.unit],
    [t("profile.serviceNumber"), profile.serviceNumber],
    [t("profile.branch"), t(`profile.branches.${profile.branch}`)],
    [t("profile.enlistDate"), createDateCell(profile.enlistDate)],
    [t("workbook.profile.termDays"), profile.termDays],
    [t("workbook.profile.extensionDays"), progress.extensionDays],
    [t("profile.endDate"), createDateCell(progress.endDate)],
    [t("workbook.profile.daysServed"), progress.daysServed],
    [t("workbook.profile.allowanceDays"), profile.leaveAllowanceDays],
    [t("workbook.profile.takenDays"), balance.takenDays],
    [t("workbook.profile.plannedDays"), balance.plannedDays],
    [t("workbook.profile.remainingDays"), balance.remainingDays],
    [t("workbook.profile.exportDate"), createDateCell(today)],
  ];
}

function formatBoolean(t: TFunction, value: boolean): string {
  return t(value ? "workbook.yes" : "workbook.no");
}

function buildEntryRow(t: TFunction, entry: Entry, entryType: EntryType): Cell[] {
  return [
    createDateCell(entry.startDate),
    entry.endDate === null ? null : createDateCell(entry.endDate),
    t(`entry.kinds.${entry.kind}`),
    formatTypeLabel(t, entryType),
    entry.startTime === null ? null : createTimeCell(entry.startTime),
    entry.durationMinutes === null ? null : createHoursCell(entry.durationMinutes),
    entry.kind === "duty" ? null : entry.days,
    entry.kind === "leave" ? formatBoolean(t, entryType.isDeductedFromAllowance) : null,
    entry.kind === "penalty" ? formatBoolean(t, entry.extendsTerm) : null,
    entry.note === "" ? null : entry.note,
  ];
}

export function buildEntryRows(t: TFunction, { entries, entryTypes }: ServiceRecord): Cell[][] {
  const headerRow = [
    t("entryForm.startDate"),
    t("entryForm.endDate"),
    t("entryForm.kind"),
    t("entryForm.type"),
    t("entryForm.startTime"),
    t("workbook.dutyHours"),
    t("entryForm.days.label"),
    t("workbook.entries.isDeducted"),
    t("entry.extendsTerm"),
    t("entryForm.note"),
  ];
  const entryRows = [...entries]
    .sort(compareEntries)
    .map((entry) => buildEntryRow(t, entry, getEntryType(entryTypes, entry.type)));
  return [headerRow, ...entryRows];
}

function buildSummaryRow(label: Cell, summary: Summary): Cell[] {
  const { dutyCount, dutyMinutes, leaveDays, penaltyDays } = summary;
  return [label, dutyCount, createHoursCell(dutyMinutes), leaveDays, penaltyDays];
}

export function buildMonthlyRows(t: TFunction, { profile, entries }: ServiceRecord): Cell[][] {
  const headerRow = [
    t("workbook.monthly.month"),
    t("entry.totals.duty"),
    t("workbook.dutyHours"),
    t("entry.totals.leave"),
    t("entry.totals.penalty"),
  ];
  const monthRows = listRecordMonths(profile, entries).map((month) =>
    buildSummaryRow(createMonthCell(month), getMonthlySummary(entries, month)),
  );
  const totalRow = buildSummaryRow(t("workbook.monthly.total"), getTotalSummary(entries));
  return [headerRow, ...monthRows, totalRow];
}

export function buildNoteRows(t: TFunction, { notes }: ServiceRecord): Cell[][] {
  const headerRow = [
    t("workbook.notes.createdAt"),
    t("workbook.notes.updatedAt"),
    t("workbook.notes.title"),
    t("workbook.notes.body"),
  ];
  const noteRows = notes.map((note) => [
    createDateCell(toIsoDate(new Date(note.createdAt))),
    createDateCell(toIsoDate(new Date(note.updatedAt))),
    note.title,
    ...splitCellText(note.body),
  ]);
  return [headerRow, ...noteRows];
}
