import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Notice } from "@/components/ui";
import { heroColors, spacing } from "@/theme";
import type { Playback } from "../hooks/use-playback";
import { useShareCard } from "../hooks/use-share-card";
import { useSlideLayout } from "../hooks/use-slide-layout";

type Props = { playback: Playback; cardRef: RefObject<View | null>; onClose: () => void };

function ShareButton({ cardRef }: Pick<Props, "cardRef">): ReactNode {
  const { t } = useTranslation();
  const { isSharing, hasFailed, shareCard } = useShareCard(cardRef);
  return (
    <>
      {hasFailed && <Notice severity="error" message={t("finalReview.shareFailed")} />}
      <Button
        icon="share-outline"
        label={t("finalReview.share")}
        isBusy={isSharing}
        onPress={shareCard}
      />
    </>
  );
}

/** Share and Close under the summary, and the buttons that move between still slides. */
export function ReviewFooter({ playback, cardRef, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useSlideLayout().pictureSize;

  return (
    <View style={[styles.footer, { width }]}>
      {playback.isLastSlide && <ShareButton cardRef={cardRef} />}
      <View style={styles.row}>
        {!playback.isAnimated && (
          <Button
            variant="secondary"
            label={t("finalReview.previous")}
            isDisabled={playback.slideIndex === 0}
            onPress={playback.showPreviousSlide}
            style={[styles.rowButton, !playback.isLastSlide && styles.onGradient]}
          />
        )}
        {playback.isLastSlide ? (
          <Button
            variant="secondary"
            label={t("common.close")}
            onPress={onClose}
            style={styles.rowButton}
          />
        ) : (
          <Button
            label={t("finalReview.next")}
            onPress={playback.showNextSlide}
            style={styles.rowButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: "center", gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: "45%" },
  onGradient: { backgroundColor: heroColors.track },
});
