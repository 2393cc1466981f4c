import { useMemo, useState, type ReactNode } from "react";
import { MonthSelector } from "@/components/month-selector";
import { Card } from "@/components/ui";
import { toIsoMonth, type IsoMonth } from "@/domain/dates";
import { filterEntriesByMonth, getMonthlySummary, listRecordMonths } from "@/domain/stats";
import { useToday } from "@/hooks/use-clock";
import type { RecordSnapshot } from "@/hooks/use-record-snapshot";
import { getMonthSelection } from "../month-selection";
import { DutiesCard } from "./duties-card";
import { EmptyMonthCard } from "./empty-month-card";
import { LeaveCard } from "./leave-card";
import { PenaltyCard } from "./penalty-card";

type Props = { record: RecordSnapshot };

export function MonthlyStats({ record }: Props): ReactNode {
  const { profile, entries, entryTypes } = record;
  const today = useToday();
  const [requestedMonth, setRequestedMonth] = useState<IsoMonth | null>(null);
  const months = useMemo(() => listRecordMonths(profile, entries), [profile, entries]);
  const penalties = useMemo(() => entries.filter((entry) => entry.kind === "penalty"), [entries]);

  const { month, previousMonth, nextMonth, chartMonths } = getMonthSelection(
    months,
    requestedMonth ?? toIsoMonth(today),
  );
  const monthEntries = filterEntriesByMonth(entries, month);
  const duties = monthEntries.filter((entry) => entry.kind === "duty");

  return (
    <>
      <Card>
        <MonthSelector
          month={month}
          previousMonth={previousMonth}
          nextMonth={nextMonth}
          onChange={setRequestedMonth}
        />
      </Card>
      {monthEntries.length === 0 ? (
        <EmptyMonthCard month={month} today={today} enlistDate={profile.enlistDate} />
      ) : (
        <DutiesCard duties={duties} entryTypes={entryTypes} />
      )}
      <LeaveCard
        record={record}
        today={today}
        monthLeaveDays={getMonthlySummary(monthEntries, month).leaveDays}
      />
      <PenaltyCard penalties={penalties} months={chartMonths} selectedMonth={month} />
    </>
  );
}
