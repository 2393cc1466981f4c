import { screen } from "@testing-library/react-native";
import { pressButton } from "./actions";
import { buildDuty, buildLeave, buildPenalty, buildRecord } from "./builders";
import { renderApp } from "./render-app";

const SAMPLE_ENTRIES = [
  buildDuty({ startDate: "2027-01-05", startTime: "02:00", durationMinutes: 120 }),
  buildDuty({ startDate: "2027-03-01", startTime: "22:00", durationMinutes: 270 }),
  buildDuty({ startDate: "2027-03-02", type: "duty-patrol" }),
  buildLeave(),
  buildPenalty({ endDate: "2027-02-03", days: 3, extendsTerm: true }),
];

/** Opens the review from Home, years after the term. By default it has all seven slides. */
export async function openFinalReview({ record = {}, ...options } = {}) {
  const app = await renderApp({
    now: "2030-01-01T09:00",
    record: buildRecord({ entries: SAMPLE_ENTRIES, ...record }),
    ...options,
  });
  await pressButton(/^Your term is over/);
  return app;
}

/** Returns the spoken value of the progress segments, such as "Slide 1 of 7". */
export function getSlidePosition() {
  return screen.getByLabelText(/^Slide \d/).props["aria-label"];
}

export async function skipSlides(slideCount, buttonName = "Next") {
  for (let index = 0; index < slideCount; index += 1) {
    await pressButton(buttonName);
  }
}
