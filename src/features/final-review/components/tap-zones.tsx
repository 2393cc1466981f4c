import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import type { Playback } from "../hooks/use-playback";

type Props = { playback: Playback };

const HOLD_DELAY_MS = 250;

/** Covers the slide. A tap goes back on the left and forward elsewhere, and a hold pauses. */
export function TapZones({ playback }: Props): ReactNode {
  const { t } = useTranslation();
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: playback.startHold,
    onPressOut: playback.endHold,
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("finalReview.previous")}
        onPress={playback.showPreviousSlide}
        style={[styles.zone, styles.previous]}
        {...holdProps}
      />
      {!playback.isLastSlide && (
        <Pressable
          role="button"
          aria-label={t("finalReview.next")}
          onPress={playback.showNextSlide}
          style={[styles.zone, styles.next]}
          {...holdProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zone: { position: "absolute", top: 0, bottom: 0 },
  previous: { left: 0, width: "33%" },
  next: { right: 0, width: "67%" },
});
