import { z } from "zod";
import { countInclusiveDays, MINUTES_PER_HOUR } from "@/domain/dates";
import { ENTRY_KINDS, SYNC_STATES, type Entry } from "@/domain/entry";
import {
  BUILT_IN_ENTRY_TYPES,
  ENTRY_TYPE_COLORS,
  isBuiltInTypeId,
  type EntryType,
} from "@/domain/entry-type";
import { LIMITS } from "@/domain/limits";
import type { Note } from "@/domain/note";
import { BRANCHES, type Profile } from "@/domain/profile";
import type { ServiceRecord } from "@/domain/service-record";
import { settingsSchema } from "@/domain/settings";
import { BACKUP_FORMAT, SCHEMA_VERSION, type Backup } from "./backup-format";

// No rule here depends on today, the enlistment date or the language. Each of them can change after
// an entry is saved, and every stored record must restore.

/** The longest event id that Google Calendar allows. */
const MAX_ID_LENGTH = 1024;
const MIN_DATE = `${LIMITS.minEnlistYear}-01-01`;
/** Keeps every derived date, such as the end of the term, within the four-digit years of `IsoDate`. */
const MAX_DATE = "2999-12-31";

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const shortTextSchema = z.string().max(LIMITS.maxShortTextLength);
const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, `Expected ${MIN_DATE} to ${MAX_DATE}`);
// Timestamps are sorted as strings, so each is converted to UTC with milliseconds.
const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => timestamp < MAX_DATE, `Expected a timestamp before ${MAX_DATE}`)
  .transform((timestamp) => new Date(timestamp).toISOString());

const profileSchema: z.ZodType<Profile> = z.object({
  id: idSchema,
  branch: z.enum(BRANCHES),
  enlistDate: dateSchema,
  termDays: z.int().min(1).max(LIMITS.maxTermDays),
  leaveAllowanceDays: z.int().min(0).max(LIMITS.maxLeaveAllowanceDays),
  name: shortTextSchema.nullable(),
  rank: shortTextSchema.nullable(),
  unit: shortTextSchema.nullable(),
  serviceNumber: shortTextSchema.nullable(),
  disclaimerAcceptedAt: timestampSchema,
  createdAt: timestampSchema,
});

const entryTypeSchema: z.ZodType<EntryType> = z
  .object({
    id: idSchema,
    kind: z.enum(ENTRY_KINDS),
    label: z.string().min(1).max(LIMITS.maxLabelLength),
    builtIn: z.boolean(),
    color: z.enum(ENTRY_TYPE_COLORS),
    isDeductedFromAllowance: z.boolean(),
  })
  .refine(({ id, builtIn }) => builtIn === isBuiltInTypeId(id), "builtIn does not match id");

function hasFieldsOfKind(entry: Entry): boolean {
  const { kind, startDate, endDate, startTime } = entry;
  if (entry.extendsTerm && kind !== "penalty") {
    return false;
  }
  if (entry.durationMinutes !== null && startTime === null) {
    return false;
  }
  if (kind === "duty") {
    return endDate === null && entry.days === 1;
  }
  return (
    startTime === null &&
    endDate !== null &&
    endDate >= startDate &&
    countInclusiveDays(startDate, endDate) <= LIMITS.maxEntryDays
  );
}

const entrySchema: z.ZodType<Entry> = z
  .object({
    id: idSchema,
    kind: z.enum(ENTRY_KINDS),
    type: idSchema,
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    startTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
    durationMinutes: z
      .int()
      .min(1)
      .max(LIMITS.maxDutyHours * MINUTES_PER_HOUR)
      .nullable(),
    days: z.int().min(1).max(LIMITS.maxEntryDays),
    extendsTerm: z.boolean(),
    note: z.string().max(LIMITS.maxEntryNoteLength),
    syncToCalendar: z.boolean(),
    calendarEventId: idSchema.nullable(),
    syncState: z.enum(SYNC_STATES),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    hasFieldsOfKind,
    "endDate, startTime, durationMinutes, days or extendsTerm is invalid for kind",
  );

const noteSchema: z.ZodType<Note> = z.object({
  id: idSchema,
  title: shortTextSchema,
  body: z.string().max(LIMITS.maxNoteBodyLength),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

function hasUniqueIds({ entryTypes, entries, notes }: ServiceRecord): boolean {
  const idLists = [
    entryTypes.map((entryType) => entryType.id),
    entries.map((entry) => entry.id),
    entries.map((entry) => entry.calendarEventId).filter((eventId) => eventId !== null),
    notes.map((note) => note.id),
  ];
  return idLists.every((ids) => new Set(ids).size === ids.length);
}

/** The entry form refers to the built-in types, so they must exist even if no entry uses them. */
function hasReferencedTypes({ entryTypes, entries }: ServiceRecord): boolean {
  const kindsByTypeId = new Map(entryTypes.map(({ id, kind }) => [id, kind]));
  return (
    BUILT_IN_ENTRY_TYPES.every(({ id, kind }) => kindsByTypeId.get(id) === kind) &&
    entries.every(({ type, kind }) => kindsByTypeId.get(type) === kind)
  );
}

export const backupSchema: z.ZodType<Backup> = z
  .object({
    format: z.literal(BACKUP_FORMAT),
    schemaVersion: z.literal(SCHEMA_VERSION),
    createdAt: timestampSchema,
    calendarId: idSchema.nullable(),
    settings: settingsSchema,
    profile: profileSchema,
    entryTypes: z.array(entryTypeSchema),
    entries: z.array(entrySchema),
    notes: z.array(noteSchema),
  })
  .refine(hasUniqueIds, "An id or a calendarEventId occurs more than once")
  .refine(hasReferencedTypes, "entryTypes lacks a built-in type or the type of an entry");
