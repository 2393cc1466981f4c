/** Input limits. Validation messages interpolate these values by name. */
export const LIMITS = {
  minEnlistYear: 2000,
  maxDaysUntilEnlistment: 365,
  maxTermDays: 1000,
  maxLeaveAllowanceDays: 200,
  maxExtensionDays: 1000,
  maxEntryDays: 1000,
  maxEntryYearsAfterEnlistment: 6,
  maxDutyHours: 24,
  maxLabelLength: 40,
  maxShortTextLength: 100,
  maxEntryNoteLength: 1000,
  maxNoteBodyLength: 20_000,
} as const;
