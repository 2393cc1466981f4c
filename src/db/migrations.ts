const CREATE_TABLES = `
  CREATE TABLE profile (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    id TEXT NOT NULL,
    branch TEXT NOT NULL CHECK (branch IN ('army', 'navy', 'air')),
    enlistDate TEXT NOT NULL CHECK (enlistDate IS date(enlistDate)),
    termDays INTEGER NOT NULL CHECK (termDays BETWEEN 1 AND 1000),
    leaveAllowanceDays INTEGER NOT NULL CHECK (leaveAllowanceDays BETWEEN 0 AND 200),
    name TEXT CHECK (length(name) <= 100),
    rank TEXT CHECK (length(rank) <= 100),
    unit TEXT CHECK (length(unit) <= 100),
    serviceNumber TEXT CHECK (length(serviceNumber) <= 100),
    disclaimerAcceptedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE entryTypes (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('duty', 'leave', 'penalty')),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
    color TEXT NOT NULL,
    isDeductedFromAllowance INTEGER NOT NULL CHECK (isDeductedFromAllowance IN (0, 1)),
    UNIQUE (id, kind)
  ) STRICT;

  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    type TEXT NOT NULL,
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
    startTime TEXT CHECK (startTime IS strftime('%H:%M', startTime)),
    durationMinutes INTEGER CHECK (durationMinutes BETWEEN 1 AND 1440),
    days INTEGER NOT NULL CHECK (days BETWEEN 1 AND 1000),
    extendsTerm INTEGER NOT NULL CHECK (extendsTerm IN (0, 1)),
    note TEXT NOT NULL CHECK (length(note) <= 1000),
    syncToCalendar INTEGER NOT NULL CHECK (syncToCalendar IN (0, 1)),
    calendarEventId TEXT,
    syncState TEXT NOT NULL CHECK (syncState IN ('none', 'pending', 'synced', 'error')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0 CHECK (deleted IN (0, 1)),
    canUndoDelete INTEGER NOT NULL DEFAULT 0 CHECK (canUndoDelete IN (0, deleted)),
    FOREIGN KEY (type, kind) REFERENCES entryTypes (id, kind),
    CHECK ((kind = 'duty') = (endDate IS NULL)),
    CHECK (kind = 'duty' OR startTime IS NULL),
    CHECK (kind != 'duty' OR days = 1),
    CHECK (kind = 'penalty' OR extendsTerm = 0),
    CHECK (startTime IS NOT NULL OR durationMinutes IS NULL)
  ) STRICT;

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) <= 100),
    body TEXT NOT NULL CHECK (length(body) <= 20000),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE syncConfig (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    googleAccountEmail TEXT,
    calendarId TEXT,
    calendarName TEXT,
    lastCalendarId TEXT,
    autoSync INTEGER NOT NULL DEFAULT 0 CHECK (autoSync IN (0, 1)),
    isCleanupPending INTEGER NOT NULL DEFAULT 0 CHECK (isCleanupPending IN (0, 1)),
    lastSyncAt TEXT,
    lastError TEXT
  ) STRICT;

  INSERT INTO syncConfig (singleton) VALUES (1);

  CREATE TABLE backupMeta (
    fileId TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
    schemaVersion INTEGER NOT NULL
  ) STRICT;
`;

/** The migration at index N upgrades `user_version` N to N + 1. A released one never changes. */
export const MIGRATIONS: string[] = [CREATE_TABLES];
