import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import type { TermReview } from "@/domain/term-review";
import { heroColors, layout, spacing } from "@/theme";
import type { Playback } from "../hooks/use-playback";
import { ProgressSegments } from "./progress-segments";

type Props = { status: TermReview["status"]; playback: Playback; onClose: () => void };

export function ReviewHeader({ status, playback, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { isAnimated, isLastSlide, isPaused } = playback;

  return (
    <View style={styles.header}>
      <ProgressSegments playback={playback} />
      <View style={styles.row}>
        <AppText role="heading" variant="label" color={heroColors.label} style={styles.title}>
          {t(`finalReview.title.${status}`)}
        </AppText>
        {isAnimated && !isLastSlide && (
          <Touchable
            aria-label={t(isPaused ? "finalReview.resume" : "finalReview.pause")}
            onPress={playback.togglePause}
            style={styles.button}
          >
            <Icon name={isPaused ? "play" : "pause"} color={heroColors.text} />
          </Touchable>
        )}
        <Touchable aria-label={t("common.close")} onPress={onClose} style={styles.button}>
          <Icon name="close" size={26} color={heroColors.text} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: layout.screenMargin, paddingTop: spacing.md },
  // The negative margin aligns the close icon, not its touch target, with the segments.
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  title: { flex: 1 },
  button: {
    width: layout.minTouchSize,
    height: layout.minTouchSize,
    alignItems: "center",
    justifyContent: "center",
  },
});
