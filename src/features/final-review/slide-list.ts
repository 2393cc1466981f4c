import type { DutyHighlights, TermReview } from "@/domain/term-review";

export type SlideDescriptor =
  | { id: "days" | "leave" | "penalties" | "summary" }
  | { id: "duties" | "busiestMonth" | "streak"; highlights: DutyHighlights };

export const SUMMARY_SLIDE: SlideDescriptor = { id: "summary" };

/** Returns the slides in order. A review without duties has none of the three duty slides. */
export function listSlides({ dutyHighlights: highlights }: TermReview): SlideDescriptor[] {
  if (!highlights) {
    return [{ id: "days" }, { id: "leave" }, { id: "penalties" }, SUMMARY_SLIDE];
  }
  return [
    { id: "days" },
    { id: "duties", highlights },
    { id: "leave" },
    { id: "penalties" },
    { id: "busiestMonth", highlights },
    { id: "streak", highlights },
    SUMMARY_SLIDE,
  ];
}
