import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, ScrollContent, TitleBar } from "@/components/ui";
import { useRecordSnapshot } from "@/hooks/use-record-snapshot";
import { AllTimeSection } from "../components/all-time-section";
import { ExportButton } from "../components/export-button";
import { MonthlyStats } from "../components/monthly-stats";

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const record = useRecordSnapshot();

  return (
    <Screen hasTopInset>
      <TitleBar title={t("app.tabs.Stats")} trailing={<ExportButton />} />
      <ScrollContent>
        <MonthlyStats record={record} />
        <AllTimeSection entries={record.entries} />
      </ScrollContent>
    </Screen>
  );
}
