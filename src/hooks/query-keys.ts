export const queryKeys = {
  profile: ["profile"],
  entries: ["entries"],
  entryTypes: ["entryTypes"],
  notes: ["notes"],
  syncConfig: ["syncConfig"],
} as const;
