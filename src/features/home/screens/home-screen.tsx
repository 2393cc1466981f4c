import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SummaryTiles } from "@/components/summary-tiles";
import {
  Button,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  IconButton,
  Screen,
  ScrollContent,
  Section,
  TitleBar,
} from "@/components/ui";
import { toIsoMonth } from "@/domain/dates";
import { getMonthlySummary } from "@/domain/stats";
import { getTermProgress } from "@/domain/term";
import { useToday } from "@/hooks/use-clock";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { useEntries, useProfile } from "@/hooks/use-stored-data";
import { formatDate, joinDetails } from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { CountdownCard } from "../components/countdown-card";
import { NextUpSection } from "../components/next-up-section";
import { TermOverBanner } from "../components/term-over-banner";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const entries = useEntries();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const progress = getTermProgress(profile, entries, today);

  const addButtonProps = {
    icon: "add",
    label: t("entry.add"),
    onPress: () => navigation.navigate("EntryForm", { mode: "create" }),
  } as const;

  const overviewButton = (
    <IconButton
      isFilled
      icon="apps"
      accessibilityLabel={t("home.openOverview")}
      onPress={() => navigation.navigate("TermOverview")}
    />
  );

  return (
    <Screen
      hasTopInset // In a compact layout, a floating button would cover the counts.
      floatingButton={!isCompact && <FloatingButton {...addButtonProps} />}
      footer={isCompact && <Button {...addButtonProps} />}
    >
      <TitleBar
        overline={joinDetails([
          t(`profile.branches.${profile.branch}`),
          formatDate(t, today, "weekdayDayMonth"),
        ])}
        title={t(`home.titles.${progress.phase}`, {
          day: progress.daysServed,
          count: progress.totalDays,
        })}
        trailing={overviewButton}
      />
      <ScrollContent style={!isCompact && styles.content}>
        {progress.phase === "over" && (
          <TermOverBanner onPress={() => navigation.navigate("FinalReview")} />
        )}
        <CountdownCard enlistDate={profile.enlistDate} progress={progress} />
        <Section title={t("home.thisMonth")}>
          <SummaryTiles summary={getMonthlySummary(entries, toIsoMonth(today))} />
        </Section>
        {progress.phase !== "over" && <NextUpSection />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
