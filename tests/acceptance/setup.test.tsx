import { screen } from "@testing-library/react-native";
import { findProfile } from "@/db/profile-repository";
import {
  fillInput,
  getCountdownLabel,
  pickValue,
  pressButton,
  selectOption,
} from "@tests/support/actions";
import { renderApp } from "@tests/support/render-app";

async function openTermForm() {
  const app = await renderApp({ record: null });
  await pressButton("Accept");
  return app;
}

describe("acceptance check 1: setup", () => {
  it("shows 270 days left and 0% for an Army term of 270 days from today", async () => {
    await openTermForm();

    await selectOption("Army");
    await fillInput("Term length", "270");
    await pressButton("Start countdown");

    expect(getCountdownLabel()).toBe("270 days left, 0% served");
  });
});

describe("first run", () => {
  it("starts with the disclaimer", async () => {
    await renderApp({ record: null });

    expect(screen.getByText("An unofficial tool")).toBeOnTheScreen();
  });

  it("previews the end date of the chosen enlistment date", async () => {
    await openTermForm();

    await pickValue("Enlistment date", "2026-07-14");

    expect(screen.getByText("Tue 13 Apr 2027")).toBeOnTheScreen();
  });

  it("reports an invalid term length", async () => {
    await openTermForm();

    await fillInput("Term length", "1001");

    expect(screen.getByRole("alert", { name: /from 1 to 1000/ })).toBeOnTheScreen();
  });

  it("stores the optional details", async () => {
    const { database } = await openTermForm();

    await pressButton("Your details");
    await fillInput("Service number", " 00123 ");
    await pressButton("Start countdown");

    expect(await findProfile(database)).toMatchObject({ serviceNumber: "00123", name: null });
  });

  it("does not run again after a restart", async () => {
    const { restartApp } = await openTermForm();
    await pressButton("Start countdown");

    await restartApp();

    expect(getCountdownLabel()).toBe("273 days left, 0% served");
  });
});
