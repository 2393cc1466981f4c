import { buildNote, buildRecord } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { createNote, deleteNote, listNotes, updateNote } from "./note-repository";

describe("createNote", () => {
  it.each(["'); DROP TABLE notes; --", "00123", "Σκοπιά 🫡\nπύλη"])(
    "stores the body %j unchanged",
    async (body) => {
      const database = await createTestDatabase();

      await createNote(database, { title: "", body });

      expect(await listNotes(database)).toMatchObject([{ body }]);
    },
  );
});

describe("updateNote", () => {
  it("keeps createdAt", async () => {
    const note = buildNote({ createdAt: "2026-11-20T08:00:00.000Z" });
    const database = await createTestDatabase(buildRecord({ notes: [note] }));

    const { createdAt } = await updateNote(database, note.id, { title: "Kit", body: "" });

    expect(createdAt).toBe("2026-11-20T08:00:00.000Z");
  });

  it("rejects an id that is not stored", async () => {
    const database = await createTestDatabase();

    const update = updateNote(database, "absent", { title: "Kit", body: "" });

    await expect(update).rejects.toThrow("Statement returned no row");
  });
});

describe("deleteNote", () => {
  it("deletes only the note with the id", async () => {
    const notes = [buildNote({ id: "deleted" }), buildNote({ id: "kept" })];
    const database = await createTestDatabase(buildRecord({ notes }));

    await deleteNote(database, "deleted");

    expect(await listNotes(database)).toMatchObject([{ id: "kept" }]);
  });
});
