import { randomUUID } from "node:crypto";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";

const TIMESTAMP = "2027-01-01T08:00:00.000Z";

/** The default term runs from 1 Jan through 27 Sep 2027. */
export function buildProfile(overrides = {}) {
  return {
    id: "7c9e6679-7425-40de-944b-e07fc1f90ae7",
    branch: "army",
    enlistDate: "2027-01-01",
    termDays: 270,
    leaveAllowanceDays: 20,
    name: null,
    rank: null,
    unit: null,
    serviceNumber: null,
    disclaimerAcceptedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildDuty(overrides = {}) {
  return {
    id: randomUUID(),
    kind: "duty",
    type: "duty-guard",
    startDate: "2027-01-05",
    endDate: null,
    startTime: null,
    durationMinutes: null,
    days: 1,
    extendsTerm: false,
    note: "",
    syncToCalendar: false,
    calendarEventId: null,
    syncState: "none",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildDuties(dates) {
  return dates.map((startDate) => buildDuty({ startDate }));
}

export function buildLeave(overrides = {}) {
  return buildDuty({
    kind: "leave",
    type: "leave-regular",
    startDate: "2027-01-18",
    endDate: "2027-01-22",
    days: 5,
    ...overrides,
  });
}

export function buildPenalty(overrides = {}) {
  return buildDuty({
    kind: "penalty",
    type: "penalty-confinement",
    startDate: "2027-02-01",
    endDate: "2027-02-05",
    days: 5,
    ...overrides,
  });
}

export function buildEntryType(overrides = {}) {
  return {
    id: randomUUID(),
    kind: "duty",
    label: "Barracks watch",
    builtIn: false,
    color: "blue",
    isDeductedFromAllowance: true,
    ...overrides,
  };
}

export function buildNote(overrides = {}) {
  return {
    id: randomUUID(),
    title: "Packing list",
    body: "Padlock and boot polish",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildRecord(overrides = {}) {
  return {
    profile: buildProfile(),
    entryTypes: BUILT_IN_ENTRY_TYPES,
    entries: [],
    notes: [],
    ...overrides,
  };
}

export function buildBackupMeta(overrides = {}) {
  return {
    fileId: "file-1",
    createdAt: "2027-03-01T08:00:00.000Z",
    sizeBytes: 14,
    schemaVersion: 1,
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: "first",
    title: "Duty tomorrow: Guard",
    body: "Sun 10 Jan",
    triggerAt: new Date("2027-01-09T20:00"),
    entryId: "duty-1",
    channelId: "duties",
    ...overrides,
  };
}
