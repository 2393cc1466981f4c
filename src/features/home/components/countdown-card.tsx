import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, HeroCard } from "@/components/ui";
import type { IsoDate } from "@/domain/dates";
import type { TermProgress } from "@/domain/term";
import { heroColors, spacing } from "@/theme";
import { ProgressRing } from "./progress-ring";
import { TermDates } from "./term-dates";

type Props = { enlistDate: IsoDate; progress: TermProgress };

type Countdown = { dayCount: number; unit: string; caption: string };

// The ring has a fixed size, so the text inside it scales only slightly.
const MAX_FONT_SCALE = 1.2;
const MIN_FOUR_DIGIT_NUMBER = 1000;

function getCountdown(t: TFunction, progress: TermProgress): Countdown {
  if (progress.phase === "beforeEnlistment") {
    const dayCount = progress.daysUntilEnlistment;
    return {
      dayCount,
      unit: t("home.daysUnit", { count: dayCount }),
      caption: t("home.untilEnlistment"),
    };
  }
  return {
    dayCount: progress.daysLeft,
    unit: t("common.daysLeftUnit", { count: progress.daysLeft }),
    caption: t("home.percentServed", { percent: Math.floor(progress.percentServed) }),
  };
}

export function CountdownCard({ enlistDate, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { dayCount, unit, caption } = getCountdown(t, progress);

  return (
    <HeroCard style={styles.card}>
      <ProgressRing
        percent={progress.percentServed}
        accessibilityLabel={`${dayCount} ${unit}, ${caption}`}
      >
        <AppText
          variant="countdown"
          color={heroColors.text}
          style={dayCount >= MIN_FOUR_DIGIT_NUMBER && styles.fourDigits}
        >
          {dayCount}
        </AppText>
        <AppText
          variant="rowTitle"
          color={heroColors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.unit}
        >
          {unit}
        </AppText>
        <AppText
          variant="control"
          color={heroColors.goldText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </AppText>
      </ProgressRing>
      <TermDates enlistDate={enlistDate} progress={progress} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  fourDigits: { fontSize: 60 },
  unit: { marginTop: -spacing.sm },
});
