import { screen } from "@testing-library/react-native";
import { listEntries } from "@/db/entry-repository";
import {
  fillInput,
  getCountdownLabel,
  pickValue,
  pressButton,
  selectOption,
  toggleSwitch,
} from "@tests/support/actions";
import { buildDuty, buildPenalty, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

async function openEntry(entry) {
  const record = buildRecord({ entries: [entry] });
  const app = await renderApp({ now: "2027-01-01T09:00", record });
  await pressButton(/^(Duty|Penalty), /);
  return app;
}

describe("editing", () => {
  it("recalculates the countdown from a penalty's new days", async () => {
    await openEntry(buildPenalty({ days: 5, extendsTerm: true }));

    await fillInput("Days counted", "2");
    await pressButton("Save");

    expect(getCountdownLabel()).toBe("272 days left, 0% served");
  });

  it("turns sync off when the kind changes to Penalty", async () => {
    await openEntry(buildDuty({ syncToCalendar: true }));

    await selectOption("Penalty");

    expect(screen.getByRole("switch", { name: "Sync to calendar" })).not.toBeChecked();
  });

  it("keeps sync off across changes of kind once the user has turned it off", async () => {
    await openEntry(buildDuty({ syncToCalendar: true }));
    await toggleSwitch("Sync to calendar");

    await selectOption("Leave");
    await selectOption("Duty");

    expect(screen.getByRole("switch", { name: "Sync to calendar" })).not.toBeChecked();
  });

  it("deletes the entry with Delete", async () => {
    await openEntry(buildDuty());

    await pressButton("Delete");

    expect(screen.getByText("Nothing coming up")).toBeOnTheScreen();
  });

  it("adds a second shift with Duplicate", async () => {
    const { database } = await openEntry(buildDuty({ startTime: "02:00", note: "North gate" }));

    await pressButton("Duplicate");
    await pickValue("Start time", "14:00");
    await pressButton("Save");

    expect(await listEntries(database)).toMatchObject([
      { startTime: "14:00", note: "North gate" },
      { startTime: "02:00", note: "North gate" },
    ]);
  });
});

describe("closing the form", () => {
  it("needs no confirmation without changes", async () => {
    await openEntry(buildDuty());

    await pressButton("Close");

    expect(screen.queryByLabelText("Note")).toBeNull();
  });

  it("keeps the input on Keep editing", async () => {
    await openEntry(buildDuty());
    await fillInput("Note", "Depot");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Depot");
  });

  it("leaves the entry unchanged on Discard", async () => {
    await openEntry(buildDuty({ note: "North gate" }));
    await fillInput("Note", "Depot");

    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.getByText("Tue 5 Jan · North gate")).toBeOnTheScreen();
  });
});
