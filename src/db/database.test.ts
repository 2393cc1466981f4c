import { buildDuty, buildNote, buildRecord } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { insertEntries, listEntries } from "./entry-repository";
import { insertNotes, listNotes } from "./note-repository";

async function insertDutyAndThrow(sql) {
  await insertEntries(sql, [buildDuty()]);
  throw new Error("Task failed");
}

describe("runTransaction", () => {
  it("rolls back the writes of a task that throws", async () => {
    const database = await createTestDatabase(buildRecord());

    await expect(database.runTransaction(insertDutyAndThrow)).rejects.toThrow("Task failed");

    expect(await listEntries(database)).toEqual([]);
  });

  it("does not roll back a concurrent write", async () => {
    const database = await createTestDatabase(buildRecord());

    await Promise.allSettled([
      database.runTransaction(insertDutyAndThrow),
      insertNotes(database, [buildNote()]),
    ]);

    expect(await listNotes(database)).toHaveLength(1);
  });
});
