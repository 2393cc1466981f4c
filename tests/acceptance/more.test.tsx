import { screen } from "@testing-library/react-native";
import { openTab, pressButton } from "@tests/support/actions";
import { buildNote, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: "4.5.6" } },
  };
});

describe("More", () => {
  it.each([
    ["No notes yet", []],
    ["1 note", [buildNote()]],
  ])("shows the note count as %j", async (expectedText, notes) => {
    await renderApp({ record: buildRecord({ notes }) });

    await openTab("More");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["2027-01-08T00:30", "Last backup today"],
    ["2027-01-07T23:30", "Last backup yesterday"],
    ["2026-12-24T12:00", "Last backup on 24 Dec 2026"],
  ])("shows a backup from the local time %s as %j", async (localTime, expectedText) => {
    const { database, restartApp } = await renderApp({ now: "2027-01-08T09:00" });
    await database.runAsync("INSERT INTO backupMeta VALUES ('file', ?, 1000, 1)", [
      new Date(localTime).toISOString(),
    ]);
    await restartApp();

    await openTab("More");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("About", () => {
  it.each([
    ["the disclaimer", /^Not tied to any government or to the Armed Forces/],
    ["the version from the app config", "Version 4.5.6"],
    ["that an iPhone backup includes the record", /^An iPhone's own backup.*includes your record/],
    ["the attribution of the holiday data", /Vacanza Team and contributors/],
  ])("shows %s", async (_, expectedText) => {
    await renderApp();
    await openTab("More");

    await pressButton(/^About and disclaimer,/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
