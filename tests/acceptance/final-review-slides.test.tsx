import { screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { BUILT_IN_ENTRY_TYPES } from "@/domain/entry-type";
import { pressButton } from "@tests/support/actions";
import {
  buildDuty,
  buildEntryType,
  buildLeave,
  buildPenalty,
  buildProfile,
  buildRecord,
} from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";
import { getSlidePosition, openFinalReview, skipSlides } from "@tests/support/review";

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

describe("a full record", () => {
  it.each([
    [0, "You served 273 days"],
    [1, "You stood 3 duties"],
    [2, "You took 5 days of leave"],
    [3, "You picked up 3 penalty days"],
    [4, "Your busiest month was March 2027, with 2 duties"],
    [5, "Your longest duty streak was 2 days in a row"],
    [6, "273 days. Done."],
  ])("has at index %i the slide %j", async (slideIndex, headline) => {
    await openFinalReview();

    await skipSlides(slideIndex);

    expect(getHeading(headline)).toBeOnTheScreen();
  });
});

describe("duties slide", () => {
  it.each([
    "That is about one every 91 days.",
    "Guard came up the most.",
    "You logged 6 h 30 min on duty.",
  ])("has the caption %j", async (caption) => {
    await openFinalReview();

    await skipSlides(1);

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it("sums the two smallest of six types in one bar", async () => {
    const entryTypes = [...BUILT_IN_ENTRY_TYPES, buildEntryType()];
    const entries = entryTypes
      .filter(({ kind }) => kind === "duty")
      .map(({ id }) => buildDuty({ type: id }));
    await openFinalReview({ record: { entryTypes, entries } });

    await skipSlides(1);

    expect(screen.getByLabelText("All the rest: 2")).toBeOnTheScreen();
  });
});

describe("an empty record", () => {
  it("has no duty slides", async () => {
    await openFinalReview({ record: { entries: [] } });

    expect(getSlidePosition()).toBe("Slide 1 of 4");
  });

  it.each([
    [1, "You got through it with no leave"],
    [2, "You finished with a clean record"],
  ])("has at index %i the slide %j", async (slideIndex, headline) => {
    await openFinalReview({ record: { entries: [] } });

    await skipSlides(slideIndex);

    expect(getHeading(headline)).toBeOnTheScreen();
  });
});

describe("a 1-day term", () => {
  const period = { startDate: "2027-01-01", endDate: "2027-01-01", days: 1 };
  const record = {
    profile: buildProfile({ termDays: 1 }),
    entries: [buildDuty({ startDate: "2027-01-01" }), buildLeave(period), buildPenalty(period)],
  };

  it.each([
    [0, "You served 1 day"],
    [1, "You stood 1 duty"],
    [2, "You took 1 day of leave"],
    [3, "You picked up 1 penalty day"],
    [5, "Your longest duty streak was 1 day"],
    [6, "1 day. Done."],
  ])("has at index %i the singular %j", async (slideIndex, headline) => {
    await openFinalReview({ record });

    await skipSlides(slideIndex);

    expect(getHeading(headline)).toBeOnTheScreen();
  });
});

describe("a 1,000-day term", () => {
  it("draws its days with three paths", async () => {
    await openFinalReview({ record: { profile: buildProfile({ termDays: 1000 }), entries: [] } });

    expect(getHeading("You served 1000 days")).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(3);
  });
});

describe("in Greek", () => {
  it("names the busiest month in the nominative", async () => {
    const record = buildRecord({ entries: [buildDuty()] });
    await renderApp({ now: "2027-09-28T09:00", record, settings: { language: "el" } });

    await pressButton(/^Απολύθηκες/);
    await skipSlides(4, "Επόμενο");

    expect(
      getHeading("Ο πιο βαρύς σου μήνας ήταν ο Ιανουάριος 2027, με 1 υπηρεσία"),
    ).toBeOnTheScreen();
  });
});
