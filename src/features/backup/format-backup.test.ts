import { i18n } from "@/i18n";
import { formatContents, formatFileSize, formatRelativeDateTime } from "./format-backup";

describe("formatFileSize", () => {
  it.each([
    [1, "en", "1 KB"],
    [38_000, "en", "38 KB"],
    [999_001, "en", "1 MB"],
    [1_240_000, "en", "1.2 MB"],
    [1_240_000, "el", "1,2 MB"],
  ])("formats %d bytes in %s as %s", (sizeBytes, language, expected) => {
    expect(formatFileSize(i18n.getFixedT(language), sizeBytes)).toBe(expected);
  });
});

describe("formatRelativeDateTime", () => {
  it.each([
    ["2027-01-08T00:30", "Today, 00:30"],
    ["2027-01-07T23:59", "Yesterday, 23:59"],
    ["2027-01-06T09:00", "6 Jan 2027, 09:00"],
    ["2027-01-09T09:00", "9 Jan 2027, 09:00"],
  ])("formats the local time %s as %s on 8 Jan 2027", (localTime, expected) => {
    const timestamp = new Date(localTime).toISOString();

    expect(formatRelativeDateTime(i18n.t, timestamp, "2027-01-08")).toBe(expected);
  });
});

describe("formatContents", () => {
  it.each([
    ["en", "1 entry and 0 notes"],
    ["el", "1 καταχώριση και 0 σημειώσεις"],
  ])("uses the singular and the plural in %s", (language, expected) => {
    expect(formatContents(i18n.getFixedT(language), { entries: [{}], notes: [] })).toBe(expected);
  });
});
