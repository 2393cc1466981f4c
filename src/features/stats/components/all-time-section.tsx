import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SummaryTiles } from "@/components/summary-tiles";
import { Section } from "@/components/ui";
import type { Entry } from "@/domain/entry";
import { getTotalSummary } from "@/domain/stats";
import { DutyHours } from "./duty-hours";

type Props = { entries: Entry[] };

export function AllTimeSection({ entries }: Props): ReactNode {
  const { t } = useTranslation();
  const summary = getTotalSummary(entries);
  return (
    <Section title={t("stats.allTime")} trailing={<DutyHours dutyMinutes={summary.dutyMinutes} />}>
      <SummaryTiles summary={summary} />
    </Section>
  );
}
