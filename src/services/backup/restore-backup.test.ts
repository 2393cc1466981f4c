import { getServiceRecord } from "@/db/service-record-repository";
import { createTaskQueue } from "@/lib/task-queue";
import {
  buildDuty,
  buildLeave,
  buildNote,
  buildPenalty,
  buildRecord,
} from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { createBackupJson } from "./create-backup";
import { parseBackup } from "./parse-backup";
import { restoreBackup } from "./restore-backup";

it("restores the record that was backed up", async () => {
  const duty = buildDuty({ startTime: "22:00", durationMinutes: 480 });
  const record = buildRecord({
    entries: [buildPenalty(), buildLeave(), duty],
    notes: [buildNote()],
  });
  const json = await createBackupJson(await createTestDatabase(record));
  const database = await createTestDatabase();

  await restoreBackup({ database, taskQueue: createTaskQueue() }, parseBackup(json));

  expect(await getServiceRecord(database)).toEqual(record);
});
