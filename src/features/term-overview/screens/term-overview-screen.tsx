import { useDeferredValue, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen, ScrollContent, TitledCard } from "@/components/ui";
import { listMilestones } from "@/domain/milestones";
import { getTermOverview } from "@/domain/term-overview";
import { useToday } from "@/hooks/use-clock";
import { useEntries, useProfile } from "@/hooks/use-stored-data";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { DayGrid } from "../components/day-grid";
import { DayLegend } from "../components/day-legend";
import { DaysLeftCard } from "../components/days-left-card";
import { MilestoneList } from "../components/milestone-list";

export function TermOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const entries = useEntries();
  const today = useToday();
  const overview = useMemo(
    () => getTermOverview(profile, entries, today),
    [profile, entries, today],
  );
  const milestones = listMilestones(profile, entries);
  // The list starts below the grid, so it mounts after the first frame.
  const visibleMilestones = useDeferredValue(milestones, []);
  const { phase, daysServed, totalDays } = overview.progress;

  const reviewButton = phase !== "beforeEnlistment" && (
    <Button
      icon="play"
      label={t(phase === "over" ? "finalReview.watch.finished" : "finalReview.watch.unfinished")}
      onPress={() => navigation.navigate("FinalReview")}
    />
  );
  const caption =
    phase === "beforeEnlistment"
      ? t("common.dayCount", { count: totalDays })
      : t(`home.titles.${phase}`, { day: daysServed, count: totalDays });

  return (
    <Screen footer={reviewButton}>
      <ScrollContent>
        <TitledCard icon="apps" title={t("termOverview.gridTitle")} caption={caption}>
          <DayGrid overview={overview} />
          <DayLegend months={overview.months} />
        </TitledCard>
        {phase !== "over" && <DaysLeftCard overview={overview} />}
        {visibleMilestones.length > 0 && (
          <MilestoneList milestones={visibleMilestones} today={today} />
        )}
      </ScrollContent>
    </Screen>
  );
}
