import { screen } from "@testing-library/react-native";
import { getCountdownLabel, pressButton } from "@tests/support/actions";
import { renderApp } from "@tests/support/render-app";

async function restartWithReadFailure() {
  const { connection, restartApp } = await renderApp();
  jest.spyOn(connection, "getAllAsync").mockRejectedValueOnce(new Error("disk I/O error"));
  await restartApp();
}

describe("start-up", () => {
  it("asks for an update when the database is newer than the app", async () => {
    const { connection, restartApp } = await renderApp();
    await connection.execAsync("PRAGMA user_version = 2");

    await restartApp();

    expect(screen.getByText("Update Reveille to continue")).toBeOnTheScreen();
  });

  it("reports a database that fails to open", async () => {
    await restartWithReadFailure();

    expect(screen.getByText("Your record couldn't be opened")).toBeOnTheScreen();
  });

  it("opens the unchanged record on a retry", async () => {
    await restartWithReadFailure();

    await pressButton("Try again");

    expect(getCountdownLabel()).toBe("263 days left, 2% served");
  });
});
