import { act, screen } from "@testing-library/react-native";
import { createFakeReminderService } from "@dev/fakes/reminders";
import { advanceTime, fillInput, pressButton } from "@tests/support/actions";
import { buildDuty, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

const duty = buildDuty({ startDate: "2027-01-10", note: "North gate" });
const record = buildRecord({ entries: [duty] });

async function tapNotification({ reminders }, entryId) {
  await act(async () => reminders.tapNotification(entryId));
  await advanceTime();
}

describe("tapping a duty's reminder", () => {
  it("opens the duty", async () => {
    const { services } = await renderApp({ record });

    await tapNotification(services, duty.id);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("North gate");
  });

  it("opens the duty on a cold start", async () => {
    const reminders = createFakeReminderService({ isPermissionRefused: false });
    reminders.tapNotification(duty.id);

    await renderApp({ record, services: { reminders } });

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("North gate");
  });

  it("reports a duty that no longer exists", async () => {
    const { services } = await renderApp();

    await tapNotification(services, duty.id);

    expect(screen.getByText("That duty is no longer in your log.")).toBeOnTheScreen();
  });

  it("keeps the unsaved input of another entry's form", async () => {
    const { services } = await renderApp({ record });
    await pressButton("Add entry");
    await fillInput("Note", "Unsaved text");

    await tapNotification(services, duty.id);
    await pressButton("Save");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Unsaved text");
  });

  it("opens no second form for the same duty", async () => {
    const { services } = await renderApp({ record });
    await pressButton(/^Duty, Guard/);
    await fillInput("Note", "Unsaved text");

    await tapNotification(services, duty.id);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Unsaved text");
  });
});
