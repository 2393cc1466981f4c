import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { parseDraftTerm, type ProfileDraft } from "@/domain/profile-draft";
import { getTermProgress } from "@/domain/term";
import { useToday } from "@/hooks/use-clock";
import { useEntries } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import { heroColors, spacing } from "@/theme";
import { AppText, HeroCard } from "../ui";

type Props = { draft: ProfileDraft };

export function EndDatePreview({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useEntries();
  const term = parseDraftTerm(draft);
  const progress = term && getTermProgress(term, entries, today);

  return (
    <HeroCard accessible style={styles.card}>
      <View style={styles.endDate}>
        <AppText variant="label" color={heroColors.label}>
          {t("profile.endDate")}
        </AppText>
        <AppText variant="section" color={heroColors.text}>
          {progress ? formatDate(t, progress.endDate, "weekdayDayMonthYear") : "–"}
        </AppText>
        <AppText variant="secondary" color={heroColors.label}>
          {t(progress ? "profile.dischargeHint" : "profile.endDateUnknown")}
        </AppText>
      </View>
      {progress && (
        <View style={styles.daysLeft}>
          <AppText variant="title" color={heroColors.goldText}>
            {progress.daysLeft}
          </AppText>
          <AppText variant="label" color={heroColors.label}>
            {t("common.daysLeftUnit", { count: progress.daysLeft })}
          </AppText>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  endDate: { flex: 1 },
  daysLeft: { alignItems: "flex-end" },
});
