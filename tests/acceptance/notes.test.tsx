import { screen } from "@testing-library/react-native";
import { listNotes } from "@/db/note-repository";
import {
  deleteRow,
  doubleTapButton,
  fillInput,
  openTab,
  pressButton,
  swipeRowLeft,
} from "@tests/support/actions";
import { buildNote, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { failAllWrites } from "@tests/support/test-database";

const busNote = buildNote({
  title: "Bus",
  body: "Από την πύλη",
  updatedAt: "2027-01-05T08:00:00.000Z",
});
const kitNote = buildNote({ title: "Kit", body: "Boots", updatedAt: "2027-01-02T08:00:00.000Z" });

async function openNotes(notes = [busNote, kitNote]) {
  const app = await renderApp({ now: "2027-01-08T09:00", record: buildRecord({ notes }) });
  await openTab("More");
  await pressButton(/^Notes,/);
  return app;
}

async function fillNewNote(body) {
  const app = await openNotes([]);
  await pressButton("New note");
  await fillInput("Text", body);
  return app;
}

describe("note list", () => {
  it("has an empty state", async () => {
    await openNotes([]);

    expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
  });

  it.each(["bus", "ΠΥΛΗ"])("keeps only the note that matches %j", async (query) => {
    await openNotes();

    await fillInput("Search notes", query);

    expect(screen.getByText("Bus")).toBeOnTheScreen();
    expect(screen.queryByText("Kit")).toBeNull();
  });

  it("has a no-results state", async () => {
    await openNotes();

    await fillInput("Search notes", "%");

    expect(screen.getByText("Nothing found")).toBeOnTheScreen();
  });

  it("shows a new note that does not match the previous query", async () => {
    await openNotes();
    await fillInput("Search notes", "bus");

    await pressButton("New note");
    await fillInput("Title", "Inspection");
    await pressButton("Save");

    expect(screen.getByText("Inspection")).toBeOnTheScreen();
  });
});

describe("note form", () => {
  it("shows an edit in the list with its new date", async () => {
    await openNotes();
    await pressButton(/^Kit,/);

    await fillInput("Text", "Boots and belt");
    await pressButton("Save");

    expect(screen.getByLabelText("Kit, 8 Jan 2027, 09:00, Boots and belt")).toBeOnTheScreen();
  });

  it("keeps updatedAt when a note is saved unchanged", async () => {
    const { database } = await openNotes();
    await pressButton(/^Kit,/);

    await pressButton("Save");

    expect(await listNotes(database)).toEqual([busNote, kitNote]);
  });

  it.each([
    ["Write a title or some text.", " "],
    ["A note can have at most 20000 characters.", "x".repeat(20_001)],
  ])("disables Save with the message %j", async (expectedMessage, body) => {
    await fillNewNote(body);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("reports a failed write and keeps the text", async () => {
    const { connection } = await fillNewNote("Boots");
    await failAllWrites(connection);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("Boots");
  });

  it("asks before discarding unsaved text", async () => {
    await fillNewNote("Boots");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("note deletion", () => {
  it("is stored at once", async () => {
    const { database } = await openNotes();

    await deleteRow("Bus");

    expect(await listNotes(database)).toEqual([kitNote]);
  });

  it("returns from the form to a list without the note", async () => {
    await openNotes([kitNote]);
    await pressButton(/^Kit,/);

    await pressButton("Delete");

    expect(screen.getByRole("heading", { name: "No notes yet" })).toBeOnTheScreen();
  });

  it("restores the row on Undo", async () => {
    await openNotes();
    await deleteRow("Kit");

    await pressButton("Undo");

    expect(screen.getByText("Kit")).toBeOnTheScreen();
  });

  it("stores the identical note on Undo after a double tap on Delete", async () => {
    const { database } = await openNotes();
    await swipeRowLeft("Kit");
    await doubleTapButton("Delete Kit");

    await pressButton("Undo");

    expect(await listNotes(database)).toEqual([busNote, kitNote]);
  });
});
