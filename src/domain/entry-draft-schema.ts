import { z } from "zod";
import { addMonthsToIsoDate, countInclusiveDays, MINUTES_PER_HOUR, type IsoDate } from "./dates";
import type { Entry, EntryInput } from "./entry";
import type { EntryDraft } from "./entry-draft";
import { LIMITS } from "./limits";
import { sumExtensionDays } from "./term";
import { addFieldIssues, parseInteger, type FieldErrors, type ValidationCode } from "./validation";

const MONTHS_PER_YEAR = 12;
const MAX_DUTY_MINUTES = LIMITS.maxDutyHours * MINUTES_PER_HOUR;

function validateStartDate(startDate: IsoDate, enlistDate: IsoDate): ValidationCode | undefined {
  if (startDate < enlistDate) {
    return "startDateBeforeEnlistment";
  }
  const monthCount = LIMITS.maxEntryYearsAfterEnlistment * MONTHS_PER_YEAR;
  return startDate > addMonthsToIsoDate(enlistDate, monthCount) ? "startDateTooLate" : undefined;
}

function validateRosterDates(dates: IsoDate[], enlistDate: IsoDate): ValidationCode | undefined {
  if (dates.length === 0) {
    return "rosterEmpty";
  }
  return dates.map((date) => validateStartDate(date, enlistDate)).find(Boolean);
}

function validateEndDate({ startDate, endDate }: EntryDraft): ValidationCode | undefined {
  if (endDate < startDate) {
    return "endDateBeforeStart";
  }
  return countInclusiveDays(startDate, endDate) > LIMITS.maxEntryDays ? "rangeTooLong" : undefined;
}

function validateDays(draft: EntryDraft, otherEntries: Entry[]): ValidationCode | undefined {
  const days = parseInteger(draft.days, 1, LIMITS.maxEntryDays);
  if (days === null) {
    return "daysOutOfRange";
  }
  const isExtending = draft.kind === "penalty" && draft.extendsTerm;
  if (isExtending && sumExtensionDays(otherEntries) + days > LIMITS.maxExtensionDays) {
    return "extensionTooLong";
  }
  return undefined;
}

function hasDuration({ startTime, duration }: EntryDraft): boolean {
  return startTime !== null && `${duration.hours}${duration.minutes}`.trim() !== "";
}

/** Returns the total in minutes, or `null` if it is invalid. An empty part counts as 0. */
function parseDuration(duration: EntryDraft["duration"]): number | null {
  const hours = parseInteger(duration.hours.trim() || "0", 0, LIMITS.maxDutyHours);
  const minutes = parseInteger(duration.minutes.trim() || "0", 0, MAX_DUTY_MINUTES);
  if (hours === null || minutes === null) {
    return null;
  }
  const totalMinutes = hours * MINUTES_PER_HOUR + minutes;
  return totalMinutes >= 1 && totalMinutes <= MAX_DUTY_MINUTES ? totalMinutes : null;
}

function validateDuty(draft: EntryDraft, enlistDate: IsoDate): FieldErrors<EntryDraft> {
  const isDurationInvalid = hasDuration(draft) && parseDuration(draft.duration) === null;
  const duration = isDurationInvalid ? "durationOutOfRange" : undefined;
  if (draft.rosterDates) {
    return { duration, rosterDates: validateRosterDates(draft.rosterDates, enlistDate) };
  }
  return { duration, startDate: validateStartDate(draft.startDate, enlistDate) };
}

function validatePeriod(
  draft: EntryDraft,
  enlistDate: IsoDate,
  otherEntries: Entry[],
): FieldErrors<EntryDraft> {
  const endDateError = validateEndDate(draft);
  return {
    startDate: validateStartDate(draft.startDate, enlistDate),
    endDate: endDateError,
    // `days` derives from the dates, so an invalid range is reported only on `endDate`.
    days: endDateError ? undefined : validateDays(draft, otherEntries),
  };
}

function toEntryInputs(draft: EntryDraft): EntryInput[] {
  const { kind, type, startDate, endDate, startTime, syncToCalendar } = draft;
  const baseInput: EntryInput = {
    kind,
    type,
    startDate,
    endDate: null,
    startTime: null,
    durationMinutes: null,
    days: 1,
    extendsTerm: kind === "penalty" && draft.extendsTerm,
    note: draft.note.trim(),
    syncToCalendar,
  };
  if (kind !== "duty") {
    return [{ ...baseInput, endDate, days: Number(draft.days) }];
  }
  const durationMinutes = hasDuration(draft) ? parseDuration(draft.duration) : null;
  const dates = draft.rosterDates ?? [startDate];
  return dates.map((date) => ({ ...baseInput, startDate: date, startTime, durationMinutes }));
}

/**
 * Validates a draft and converts it to the entries to store: one, or one for each roster date.
 * `otherEntries` must exclude `editedEntry`.
 */
export function createEntryDraftSchema(
  enlistDate: IsoDate,
  otherEntries: Entry[],
  editedEntry: Entry | null,
): z.ZodType<EntryInput[], EntryDraft> {
  return z
    .custom<EntryDraft>()
    .superRefine((draft, context) => {
      const errors =
        draft.kind === "duty"
          ? validateDuty(draft, enlistDate)
          : validatePeriod(draft, enlistDate, otherEntries);
      // An entry stays editable after the enlistment date has moved past it.
      if (draft.startDate === editedEntry?.startDate) {
        errors.startDate = undefined;
      }
      if (draft.note.trim().length > LIMITS.maxEntryNoteLength) {
        errors.note = "entryNoteTooLong";
      }
      addFieldIssues(context, errors);
    })
    .transform(toEntryInputs);
}
