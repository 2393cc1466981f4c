import { buildNote } from "@tests/support/builders";
import { getFieldErrors } from "@tests/support/validation";
import { getNotePreview, noteInputSchema, sortNotes } from "./note";

describe("noteInputSchema", () => {
  it.each([
    ["body", "noteEmpty", { title: " ", body: "\n " }],
    ["title", "shortTextTooLong", { title: "x".repeat(101), body: "" }],
    ["body", "noteBodyTooLong", { title: "", body: "x".repeat(20_001) }],
  ])("rejects %s with %s", (field, code, input) => {
    expect(getFieldErrors(noteInputSchema, input)).toEqual({ [field]: code });
  });

  it.each([
    ["only a title", { title: "Bus times", body: "" }],
    ["only a body", { title: "", body: "07:15" }],
    ["an indented body", { title: "Kit", body: "  - boots\n  - belt\n" }],
    ["the maximum lengths", { title: "x".repeat(100), body: "x".repeat(20_000) }],
  ])("returns a note with %s unchanged", (_, input) => {
    expect(noteInputSchema.parse(input)).toEqual(input);
  });
});

describe("sortNotes", () => {
  it("orders by updatedAt, latest first", () => {
    const notes = [
      buildNote({ id: "second", updatedAt: "2027-01-05T08:00:00.000Z" }),
      buildNote({ id: "first", updatedAt: "2027-01-05T09:00:00.000Z" }),
      buildNote({ id: "third", updatedAt: "2026-12-31T23:00:00.000Z" }),
    ];

    expect(sortNotes(notes).map((note) => note.id)).toEqual(["first", "second", "third"]);
  });
});

describe("getNotePreview", () => {
  it("joins the lines of the body", () => {
    const preview = getNotePreview({ title: "Kit", body: "Boots\n\nBelt" });

    expect(preview).toEqual({ heading: "Kit", excerpt: "Boots Belt" });
  });

  it("takes the heading of an untitled note from its first line of text", () => {
    const preview = getNotePreview({ title: "", body: "\nBoots\nBelt" });

    expect(preview).toEqual({ heading: "Boots", excerpt: "Belt" });
  });

  it("truncates a long body without splitting a surrogate pair", () => {
    const { excerpt } = getNotePreview({ title: "Kit", body: `x${"🫡".repeat(300)}` });

    expect(excerpt).toBe(`x${"🫡".repeat(239)}`);
  });
});
