import { screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { pressButton } from "@tests/support/actions";
import { buildLeave, buildPenalty, buildProfile, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

const LEGEND_PATTERN = /^(Served|Today|Leave|Remaining|Added by penalties)$/;

async function openOverview(date, record = {}) {
  await renderApp({ now: `${date}T09:00`, record: buildRecord(record) });
  await pressButton("Term overview");
}

describe("day grid", () => {
  it("has a spoken value", async () => {
    await openOverview("2027-01-08");

    expect(screen.getByRole("img", { name: "8 of 270 days served" })).toBeOnTheScreen();
  });

  it("has a legend item for each of the five states", async () => {
    const entries = [buildLeave(), buildPenalty({ extendsTerm: true })];

    await openOverview("2027-01-08", { entries });

    expect(screen.getAllByText(LEGEND_PATTERN)).toHaveLength(5);
  });

  it("draws a 1,000-day term with one path for each of its three states", async () => {
    await openOverview("2028-01-08", { profile: buildProfile({ termDays: 1000 }) });

    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(3);
  });
});

describe("days left", () => {
  it("exclude planned leave", async () => {
    await openOverview("2027-01-01", { entries: [buildLeave()] });

    expect(screen.getByText("265 days left in uniform")).toBeOnTheScreen();
    expect(screen.getByText("Not counting 5 days of leave")).toBeOnTheScreen();
  });
});

describe("milestones", () => {
  it("of a 30-day term are listed in date order", async () => {
    await openOverview("2027-01-15", { profile: buildProfile({ termDays: 30 }) });

    expect(screen.getAllByLabelText(/Jan 2027/).map((row) => row.props["aria-label"])).toEqual([
      "A quarter, 8 Jan 2027, Reached",
      "Halfway, 15 Jan 2027, Today",
      "10 days left, 21 Jan 2027, In 6 days",
      "Three quarters, 23 Jan 2027, In 8 days",
    ]);
  });

  it("are absent from a 1-day term", async () => {
    await openOverview("2027-01-01", { profile: buildProfile({ termDays: 1 }) });

    expect(screen.getByRole("img", { name: "1 of 1 day served" })).toBeOnTheScreen();
    expect(screen.queryByText("Milestones")).not.toBeOnTheScreen();
  });
});

describe("review button", () => {
  it.each([
    ["2027-01-08", "Your term so far", "So far you have served 8 days"],
    ["2027-09-28", "Watch your final review", "You served 270 days"],
  ])("on %s reads %j and opens the slide %j", async (date, label, headline) => {
    await openOverview(date);

    await pressButton(label);

    expect(screen.getByRole("heading", { name: headline })).toBeOnTheScreen();
  });

  it("is absent before enlistment", async () => {
    await openOverview("2026-12-22");

    expect(screen.getByText("Every day of it")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Your term so far" })).not.toBeOnTheScreen();
  });
});
