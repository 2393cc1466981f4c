import { type ReactNode, type RefObject } from "react";
import type { View } from "react-native";
import type { TermReview } from "@/domain/term-review";
import { useEntrance } from "../hooks/use-entrance";
import type { SlideDescriptor } from "../slide-list";
import { BusiestMonthSlide } from "./slides/busiest-month-slide";
import { DaysSlide } from "./slides/days-slide";
import { DutiesSlide } from "./slides/duties-slide";
import { LeaveSlide } from "./slides/leave-slide";
import { PenaltiesSlide } from "./slides/penalties-slide";
import { StreakSlide } from "./slides/streak-slide";
import { SummarySlide } from "./slides/summary-slide";

type Props = {
  slide: SlideDescriptor;
  review: TermReview;
  isAnimated: boolean;
  cardRef: RefObject<View | null>;
};

/** Plays the entrance of `slide` when it mounts. */
export function CurrentSlide({ slide, review, isAnimated, cardRef }: Props): ReactNode {
  const entrance = useEntrance(isAnimated);
  const slideProps = { review, entrance };

  switch (slide.id) {
    case "days":
      return <DaysSlide {...slideProps} />;
    case "duties":
      return <DutiesSlide {...slideProps} highlights={slide.highlights} />;
    case "leave":
      return <LeaveSlide {...slideProps} />;
    case "penalties":
      return <PenaltiesSlide {...slideProps} />;
    case "busiestMonth":
      return <BusiestMonthSlide {...slideProps} highlights={slide.highlights} />;
    case "streak":
      return <StreakSlide {...slideProps} highlights={slide.highlights} />;
    case "summary":
      return <SummarySlide {...slideProps} cardRef={cardRef} />;
  }
}
