import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { navigateBackFrom, openTab, pressButton, selectOption } from "@tests/support/actions";
import { buildBackupJson } from "@tests/support/backup";
import { deferResponse, pickFile, renderBackup } from "@tests/support/backup-actions";
import { buildDuty, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { openSettings } from "@tests/support/settings-actions";

async function switchToGreek() {
  await openSettings();
  await selectOption("Ελληνικά");
  await navigateBackFrom("Ελληνικά");
}

describe("switching to Greek in Settings", () => {
  it.each([
    ["Home", "Αρχική", /Παρ 8 Ιαν/],
    ["Log", "Ιστορικό", "Τρί 5 Ιαν"],
    ["Calendar", "Ημερολόγιο", "Ιανουάριος 2027"],
    ["Stats", "Σύνοψη", "Ιανουάριος 2027"],
  ])("translates the dates of the mounted %s tab", async (tab, greekTab, expectedDate) => {
    await renderApp({ record: buildRecord({ entries: [buildDuty()] }) });
    await openTab(tab);

    await switchToGreek();
    await openTab(greekTab);

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  it("translates the holidays of the mounted Calendar tab", async () => {
    await renderApp();
    await openTab("Calendar");

    await switchToGreek();
    await openTab("Ημερολόγιο");

    expect(
      screen.getByRole("radio", { name: /^Τετάρτη 6 Ιανουαρίου, .*Θεοφάν/ }),
    ).toBeOnTheScreen();
  });
});

describe("a restore that changes the language", () => {
  it("opens Home", async () => {
    const { services } = await renderBackup();
    const settings = { ...DEFAULT_SETTINGS, language: "el" };
    await pickFile(services, buildBackupJson({ settings }));
    // On a phone, the new language renders before the write of the settings resolves.
    const finishSettingsWrite = deferResponse(AsyncStorage, "setItem");

    await pressButton("Restore");
    await finishSettingsWrite();

    expect(screen.getByText(/Παρ 8 Ιαν/)).toBeOnTheScreen();
  });
});
