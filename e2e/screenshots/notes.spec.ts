import { fillInput, pressButton, pressRow, swipeLeft } from "../support/actions";
import { openFromMore } from "../support/more-actions";
import { defineScreenshot } from "../support/screenshot";

function openNotes(page, t) {
  return openFromMore(page, t, "app.screens.Notes");
}

async function openNewNote(page, t) {
  await openNotes(page, t);
  await pressButton(page, t("notes.add"));
}

async function openStoredNote(page, t) {
  await openNotes(page, t);
  await pressRow(page, "Bus times");
}

defineScreenshot("notes", "scenario=mid-term", openNotes);

defineScreenshot("notes-empty", "scenario=first-day", openNotes);

defineScreenshot("notes-no-results", "scenario=mid-term", async (page, t) => {
  await openNotes(page, t);
  await fillInput(page, t("notes.search"), "parade");
});

defineScreenshot("notes-longest", "scenario=mid-term", async (page, t) => {
  await openNewNote(page, t);
  await fillInput(page, t("notes.title"), "Inspection ".repeat(9));
  await fillInput(page, t("notes.body"), "Boots, belt, beret. ".repeat(1000));
  await pressButton(page, t("common.save"));
});

defineScreenshot("notes-swiped", "scenario=mid-term", async (page, t) => {
  await openNotes(page, t);
  await swipeLeft(page, page.getByText("Packing list"));
});

defineScreenshot("notes-undo", "scenario=mid-term", async (page, t) => {
  await openStoredNote(page, t);
  await pressButton(page, t("common.delete"));
});

defineScreenshot("note-form-edit", "scenario=mid-term", openStoredNote);

defineScreenshot("note-form-empty", "scenario=mid-term", async (page, t) => {
  await openNewNote(page, t);
  await pressButton(page, t("common.save"));
});

defineScreenshot("note-form-too-long", "scenario=mid-term", async (page, t) => {
  await openNewNote(page, t);
  await fillInput(page, t("notes.body"), "Boots, belt, beret. ".repeat(1001));
});
