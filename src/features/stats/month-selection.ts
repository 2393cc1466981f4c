import type { IsoMonth } from "@/domain/dates";

const CHART_MONTH_COUNT = 7;

type MonthSelection = {
  month: IsoMonth;
  previousMonth: IsoMonth | undefined;
  nextMonth: IsoMonth | undefined;
  /** Ends with `month`, unless too few months precede it to fill the chart. */
  chartMonths: IsoMonth[];
};

/** Selects the last of the sorted `months` that is not after `requestedMonth`, or else the first. */
export function getMonthSelection(months: IsoMonth[], requestedMonth: IsoMonth): MonthSelection {
  const month = months.findLast((candidate) => candidate <= requestedMonth) ?? months[0];
  if (month === undefined) {
    throw new RangeError("months must not be empty");
  }
  const index = months.indexOf(month);
  const chartStartIndex = Math.max(0, index + 1 - CHART_MONTH_COUNT);
  return {
    month,
    previousMonth: months[index - 1],
    nextMonth: months[index + 1],
    chartMonths: months.slice(chartStartIndex, chartStartIndex + CHART_MONTH_COUNT),
  };
}
