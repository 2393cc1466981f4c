import { screen } from "@testing-library/react-native";
import { doubleTapButton, pressButton, setOnline } from "@tests/support/actions";
import { buildDuty } from "@tests/support/builders";
import { renderCalendarSync } from "@tests/support/calendar-sync";

const EXPORT_LABEL = /^Export calendar file/;

describe("Export calendar file", () => {
  it("shares an .ics file while signed out and offline", async () => {
    const app = await renderCalendarSync([buildDuty()]);
    await setOnline(app.services, false);

    await pressButton(EXPORT_LABEL);

    expect(app.services.files.shareFile).toHaveBeenCalledWith({
      baseName: "reveille-calendar-2027-01-08",
      format: "ics",
      content: expect.stringContaining("SUMMARY:Duty: Guard"),
    });
  });

  it("shares once on a double tap", async () => {
    const { services } = await renderCalendarSync([buildDuty()]);

    await doubleTapButton(EXPORT_LABEL);

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
  });

  it("says when there is nothing to export", async () => {
    await renderCalendarSync();

    await pressButton(EXPORT_LABEL);

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });

  it("reports a failure", async () => {
    const { services } = await renderCalendarSync([buildDuty()]);
    services.files.shareFile.mockRejectedValueOnce(new Error("disk is full"));

    await pressButton(EXPORT_LABEL);

    expect(screen.getByText("Couldn't export the calendar file. Try again.")).toBeOnTheScreen();
  });
});
