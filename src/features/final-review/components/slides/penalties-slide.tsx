import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { slideColors } from "@/theme/term-colors";
import { CleanRecordSeal } from "../pictures/clean-record-seal";
import { TallyMarks } from "../pictures/tally-marks";
import { Slide, type SlideProps } from "../slide";
import { TypeChips } from "../type-chips";

export function PenaltiesSlide({ review, entrance }: SlideProps): ReactNode {
  const { t } = useTranslation();
  const { penaltyDays } = review.summary;

  if (penaltyDays === 0) {
    return (
      <Slide
        entrance={entrance}
        lead={t(`finalReview.penalties.emptyLead.${review.status}`)}
        title={t("finalReview.penalties.emptyTitle")}
        captions={[t("finalReview.penalties.emptyCaption")]}
      >
        <CleanRecordSeal entrance={entrance} />
      </Slide>
    );
  }

  const caption =
    review.extensionDays > 0
      ? t("finalReview.penalties.extension", { count: review.extensionDays })
      : t("finalReview.penalties.noExtension");
  return (
    <Slide
      entrance={entrance}
      lead={t(`finalReview.penalties.lead.${review.status}`)}
      count={penaltyDays}
      title={t("finalReview.penalties.unit", { count: penaltyDays })}
      accentColor={slideColors.penalty}
      captions={[caption]}
    >
      <TallyMarks markCount={penaltyDays} entrance={entrance} />
      <TypeChips typeTotals={review.typeTotals.penalty} color={slideColors.penalty} />
    </Slide>
  );
}
