import { readFileSync } from "node:fs";
import path from "node:path";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createTaskQueue } from "@/lib/task-queue";
import { parseBackup } from "@/services/backup/parse-backup";
import { restoreBackup } from "@/services/backup/restore-backup";
import { buildRecord } from "./builders";

/** A released format. Never edit the file: every later release must restore it as it is. */
export const VERSION_1_JSON = readFileSync(
  path.join(__dirname, "../fixtures/backup-v1.json"),
  "utf8",
);

/** The default backup was created on 31 Dec 2026 at 18:05 local time. */
export function buildBackupJson(overrides = {}) {
  return JSON.stringify({
    format: "reveille-backup",
    schemaVersion: 1,
    createdAt: new Date("2026-12-31T18:05").toISOString(),
    calendarId: null,
    settings: DEFAULT_SETTINGS,
    ...buildRecord(),
    ...overrides,
  });
}

export function restoreJson(database, json, taskQueue = createTaskQueue()) {
  return restoreBackup({ database, taskQueue }, parseBackup(json));
}
