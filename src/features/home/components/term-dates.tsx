import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import type { IsoDate } from "@/domain/dates";
import type { TermProgress } from "@/domain/term";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { formatDate } from "@/i18n";
import { heroColors, radius, spacing } from "@/theme";

type Props = { enlistDate: IsoDate; progress: TermProgress };

type LabelledDateProps = { label: string; date: IsoDate; textAlign: "left" | "right" };

function LabelledDate({ label, date, textAlign }: LabelledDateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.date}>
      <AppText variant="label" color={heroColors.label} style={{ textAlign }}>
        {label}
      </AppText>
      <AppText variant="rowTitle" color={heroColors.text} style={{ textAlign }}>
        {formatDate(t, date, "dayMonthYear")}
      </AppText>
    </View>
  );
}

export function TermDates({ enlistDate, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { phase, endDate, extensionDays } = progress;

  const extensionBadge = extensionDays > 0 && (
    <View
      accessible
      aria-label={t("home.extension", { count: extensionDays })}
      style={styles.badge}
    >
      <AppText variant="label" color={heroColors.text}>
        {t("common.addedDayCount", { count: extensionDays })}
      </AppText>
    </View>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <LabelledDate
          label={t(phase === "beforeEnlistment" ? "home.enlistment" : "home.enlisted")}
          date={enlistDate}
          textAlign="left"
        />
        {!isCompact && extensionBadge}
        <LabelledDate label={t("profile.endDate")} date={endDate} textAlign="right" />
      </View>
      {isCompact && extensionBadge}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "flex-end",
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: heroColors.track,
  },
  row: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  date: { flex: 1 },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: heroColors.track,
  },
});
