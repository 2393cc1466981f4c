import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatDate, preventLineBreaks } from "@/i18n";
import { MonthColumns } from "../pictures/month-columns";
import { Slide, type DutySlideProps } from "../slide";

export function BusiestMonthSlide({ review, highlights, entrance }: DutySlideProps): ReactNode {
  const { t } = useTranslation();
  const { monthTotals, busiestMonth } = highlights;
  const month = preventLineBreaks(formatDate(t, busiestMonth.month, "monthYear"));
  const percent = Math.floor((busiestMonth.dutyCount * 100) / review.summary.dutyCount);

  return (
    <Slide
      entrance={entrance}
      lead={t(`finalReview.busiestMonth.lead.${review.status}`, { month })}
      count={busiestMonth.dutyCount}
      title={t("finalReview.duties.unit", { count: busiestMonth.dutyCount })}
      captions={[t("finalReview.busiestMonth.caption", { percent })]}
    >
      <MonthColumns monthTotals={monthTotals} busiestMonth={busiestMonth} entrance={entrance} />
    </Slide>
  );
}
