import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { slideColors } from "@/theme/term-colors";
import { Sunrise } from "../pictures/sunrise";
import { Slide, type SlideProps } from "../slide";
import { TypeChips } from "../type-chips";

export function LeaveSlide({ review, entrance }: SlideProps): ReactNode {
  const { t } = useTranslation();
  const { leaveDays } = review.summary;
  const sunrise = <Sunrise rayCount={leaveDays} entrance={entrance} />;

  if (leaveDays === 0) {
    return (
      <Slide
        entrance={entrance}
        lead={t(`finalReview.leave.emptyLead.${review.status}`)}
        title={t("finalReview.leave.emptyTitle")}
        accentColor={slideColors.leave}
        captions={[t(`finalReview.leave.emptyCaption.${review.status}`)]}
      >
        {sunrise}
      </Slide>
    );
  }
  return (
    <Slide
      entrance={entrance}
      lead={t(`finalReview.leave.lead.${review.status}`)}
      count={leaveDays}
      title={t("finalReview.leave.unit", { count: leaveDays })}
      accentColor={slideColors.leave}
    >
      {sunrise}
      <TypeChips typeTotals={review.typeTotals.leave} color={slideColors.leave} />
    </Slide>
  );
}
