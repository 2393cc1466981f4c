import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { findProfile } from "@/db/profile-repository";
import { fillInput, pressButton, selectOption, toggleSwitch } from "@tests/support/actions";
import { renderApp } from "@tests/support/render-app";
import { openSettings } from "@tests/support/settings-actions";
import { failAllWrites } from "@tests/support/test-database";

async function renderSettings() {
  const app = await renderApp();
  await openSettings();
  return app;
}

async function enterAllowance(text) {
  await pressButton("Leave allowance, 20 days");
  await fillInput("Days for the whole term", text);
}

describe("preferences", () => {
  it("applies the selected theme", async () => {
    const { services } = await renderSettings();

    await selectOption("Dark");

    expect(services.setNativeColorScheme).toHaveBeenLastCalledWith("dark");
  });

  it("overrides the phone's language", async () => {
    await renderSettings();

    await selectOption("Ελληνικά");

    expect(screen.getByRole("heading", { name: "Γλώσσα" })).toBeOnTheScreen();
  });

  it("keeps holiday markers off after a restart", async () => {
    const { restartApp } = await renderSettings();
    await toggleSwitch(/^Holiday markers/);

    await restartApp();
    await openSettings();

    expect(screen.getByRole("switch", { name: /^Holiday markers/ })).not.toBeChecked();
  });

  it("reports a setting that could not be stored", async () => {
    await renderSettings();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

    await selectOption("Dark");

    expect(screen.getByText(/^Couldn't save this setting/)).toBeOnTheScreen();
  });
});

describe("the leave allowance", () => {
  it("is stored", async () => {
    const { database } = await renderSettings();
    await enterAllowance(" 25 ");

    await pressButton("Save");

    expect(await findProfile(database)).toMatchObject({ leaveAllowanceDays: 25 });
  });

  it("shows on its row after a save", async () => {
    await renderSettings();
    await enterAllowance("1");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Leave allowance, 1 day" })).toBeOnTheScreen();
  });

  it("cannot exceed 200", async () => {
    await renderSettings();

    await enterAllowance("201");

    expect(screen.getByText(/from 0 to 200/)).toBeOnTheScreen();
  });

  it("reports a failed save", async () => {
    const { connection } = await renderSettings();
    await enterAllowance("25");
    await failAllWrites(connection);

    await pressButton("Save");

    expect(screen.getByText(/^Couldn't save\./)).toBeOnTheScreen();
  });
});
