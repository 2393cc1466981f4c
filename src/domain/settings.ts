import { z } from "zod";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const LANGUAGES = ["en", "el"] as const;
export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;
export const REMINDER_LEAD_MINUTES = [15, 30, 60, 120] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  hasHolidayMarkers: z.boolean(),
  hasEveningReminders: z.boolean(),
  /** `null` turns off the reminder before a timed duty. */
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).nullable(),
  hasMilestoneReminders: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  language: "system",
  hasHolidayMarkers: true,
  hasEveningReminders: false,
  reminderLeadMinutes: null,
  hasMilestoneReminders: false,
};
