import { getTermChange } from "@/domain/term-change";
import { i18n } from "@/i18n";
import { buildDuty, buildProfile } from "@tests/support/builders";
import { formatTermChange } from "./format-term-change";

describe("formatTermChange", () => {
  it.each([
    [{ branch: "navy" }, ["Your branch changes to the Navy.", "Your end date stays 27 Sep 2027."]],
    [
      { termDays: 1 },
      ["Your term goes from 270 to 1 day.", "Old end date: 27 Sep 2027\nNew end date: 1 Jan 2027"],
    ],
    [
      { enlistDate: "2027-01-06" },
      [
        "Old end date: 27 Sep 2027\nNew end date: 2 Oct 2027",
        "1 entry now falls before your enlistment. It stays in your log.",
      ],
    ],
  ])("describes the change %j", (changes, expectedParagraphs) => {
    const entries = [buildDuty({ startDate: "2027-01-05" })];
    const termChange = getTermChange(buildProfile(), buildProfile(changes), entries);

    expect(formatTermChange(i18n.t, termChange).split("\n\n")).toEqual(expectedParagraphs);
  });
});
