import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { i18n } from "@/i18n";
import {
  buildDuty,
  buildEntryType,
  buildLeave,
  buildNote,
  buildPenalty,
  buildProfile,
  buildRecord,
} from "@tests/support/builders";
import { getDisplayedRows, readWorkbook } from "@tests/support/workbook";
import { createWorkbookFile } from "./workbook-file";

async function exportSheets(recordOverrides, language = "en") {
  const record = buildRecord(recordOverrides);
  return readWorkbook(await createWorkbookFile(i18n.getFixedT(language), record, "2027-01-19"))
    .Sheets;
}

describe("the Profile sheet", () => {
  it("stores the service number 00123 as text", async () => {
    const { Profile } = await exportSheets({ profile: buildProfile({ serviceNumber: "00123" }) });

    expect(Profile.B5).toMatchObject({ t: "s", v: "00123" });
  });

  it("includes an extending penalty in the end date", async () => {
    const { Profile } = await exportSheets({ entries: [buildPenalty({ extendsTerm: true })] });

    expect(getDisplayedRows(Profile)).toContainEqual({ Detail: "End date", Value: "02/10/2027" });
  });

  it("splits the allowance into taken, planned and remaining days", async () => {
    const { Profile } = await exportSheets({ entries: [buildLeave()] });

    expect(getDisplayedRows(Profile)).toEqual(
      expect.arrayContaining([
        { Detail: "Leave days taken", Value: "2" },
        { Detail: "Leave days planned", Value: "3" },
        { Detail: "Leave days remaining", Value: "15" },
      ]),
    );
  });
});

describe("the Entries sheet", () => {
  // `.ci/run` repeats the unit tests in time zones on both sides of UTC.
  it.each([
    ["2027-01-05", 46392],
    ["2027-03-28", 46474],
    ["2027-10-31", 46691],
  ])("stores %s as the whole-number serial %i", async (startDate, serial) => {
    const { Entries } = await exportSheets({ entries: [buildDuty({ startDate })] });

    expect(Entries.A2).toMatchObject({ t: "n", v: serial, z: "dd/mm/yyyy" });
  });

  it("stores a start time as a fraction of a day", async () => {
    const { Entries } = await exportSheets({ entries: [buildDuty({ startTime: "18:00" })] });

    expect(Entries.E2).toMatchObject({ t: "n", v: 0.75, w: "18:00" });
  });

  it("stores a duration as a number of hours", async () => {
    const duty = buildDuty({ startTime: "18:00", durationMinutes: 150 });

    const { Entries } = await exportSheets({ entries: [duty] });

    expect(Entries.F2).toMatchObject({ t: "n", v: 2.5 });
  });

  it("fills only the columns that apply to a penalty", async () => {
    const { Entries } = await exportSheets({ entries: [buildPenalty({ extendsTerm: true })] });

    expect(getDisplayedRows(Entries)).toEqual([
      {
        "Start date": "01/02/2027",
        "End date": "05/02/2027",
        Kind: "Penalty",
        Type: "Confinement",
        "Days counted": "5",
        "Extends term": "Yes",
      },
    ]);
  });

  it("widens the Type column to fit a custom label", async () => {
    const entryType = buildEntryType({ label: "Ammunition depot night watch" });

    const { Entries } = await exportSheets({
      entryTypes: [...BUILT_IN_ENTRY_TYPES, entryType],
      entries: [buildDuty({ type: entryType.id })],
    });

    expect(Entries["!cols"][3].wch).toBe(30);
  });

  it("has Greek headers and labels under an English sheet name", async () => {
    const { Entries } = await exportSheets({ entries: [buildDuty()] }, "el");

    expect(getDisplayedRows(Entries)).toEqual([
      { Έναρξη: "05/01/2027", Είδος: "Υπηρεσία", Τύπος: "Σκοπιά" },
    ]);
  });
});

describe("the Monthly sheet", () => {
  it("has a row for every month of the term, and a total", async () => {
    const leave = buildLeave({ startDate: "2027-03-25", endDate: "2027-04-05", days: 12 });

    const { Monthly } = await exportSheets({
      profile: buildProfile({ termDays: 120 }),
      entries: [leave],
    });

    expect(getDisplayedRows(Monthly)).toMatchObject([
      { Month: "Jan 2027", "Leave days": "0" },
      { Month: "Feb 2027", "Leave days": "0" },
      { Month: "Mar 2027", "Leave days": "7" },
      { Month: "Apr 2027", "Leave days": "5" },
      { Month: "Total", "Leave days": "12" },
    ]);
  });

  it("sums the duty hours of a month", async () => {
    const entries = [
      buildDuty({ startTime: "02:00", durationMinutes: 120 }),
      buildDuty({ startTime: "14:00", durationMinutes: 45 }),
    ];

    const { Monthly } = await exportSheets({ entries });

    expect(getDisplayedRows(Monthly)[0]).toMatchObject({ Duties: "2", "Duty hours": "2.75" });
  });
});

describe("user text", () => {
  it.each([
    "=1+1",
    "+30 210",
    "@SUM(A1)",
    "2027-01-05",
    "_x0041_",
    "_x0041_x0042_",
    "_x005F_",
    "_x0041\u0001",
    "first line\nsecond line",
    "  outer spaces  ",
    "<b>&amp;</b> <![CDATA[x]]>",
    "Σκοπιά στην πύλη 🫡🇬🇷",
  ])("stores the entry note %j as the same text", async (note) => {
    const { Entries } = await exportSheets({ entries: [buildDuty({ note })] });

    expect(Entries.J2).toMatchObject({ t: "s", v: note });
    expect(Entries.J2).not.toHaveProperty("f");
  });

  it("keeps a note body of 20,000 Greek and emoji characters in one cell", async () => {
    const body = "Σκοπιά 🫡\n".repeat(2000);

    const { Notes } = await exportSheets({ notes: [buildNote({ body })] });

    expect(Notes.D2.v).toBe(body);
  });

  it("fits the row height to the lines of a note body", async () => {
    const { Notes } = await exportSheets({ notes: [buildNote({ body: "07:15\n14:30\n19:45" })] });

    expect(Notes["!rows"][1].hpt).toBe(48);
  });

  it("continues a note body in the next cell when escaping exceeds the cell limit", async () => {
    const body = "_x0041_".repeat(2857);

    const { Notes } = await exportSheets({ notes: [buildNote({ body })] });

    expect(Notes.D2.v + Notes.E2.v).toBe(body);
  });
});
