import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KIND_ICONS } from "@/components/kind-icons";
import { TitledCard } from "@/components/ui";
import type { IsoDate } from "@/domain/dates";
import type { RecordSnapshot } from "@/hooks/use-record-snapshot";
import { LeaveBalanceChart } from "./leave-balance-chart";

type Props = { record: RecordSnapshot; today: IsoDate; monthLeaveDays: number };

export function LeaveCard({ record, today, monthLeaveDays }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledCard
      icon={KIND_ICONS.leave}
      title={t("entry.kinds.leave")}
      caption={t("stats.monthDayCount", { count: monthLeaveDays })}
    >
      <LeaveBalanceChart record={record} today={today} />
    </TitledCard>
  );
}
