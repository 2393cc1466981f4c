import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeroCard } from "@/components/ui";
import type { TermReview } from "@/domain/term-review";
import { createStyleHook } from "@/theme";
import { usePlayback } from "../hooks/use-playback";
import { listSlides, SUMMARY_SLIDE } from "../slide-list";
import { CurrentSlide } from "./current-slide";
import { ReviewFooter } from "./review-footer";
import { ReviewHeader } from "./review-header";
import { TapZones } from "./tap-zones";

type Props = { review: TermReview; onClose: () => void };

export function ReviewPlayer({ review, onClose }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const cardRef = useRef<View>(null);
  const slides = listSlides(review);
  const playback = usePlayback(slides.length);
  const { isAnimated, isLastSlide } = playback;
  const slide = slides[playback.slideIndex] ?? SUMMARY_SLIDE;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [slide.id]);

  return (
    <View style={[styles.player, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {!isLastSlide && <HeroCard style={[StyleSheet.absoluteFill, styles.background]} />}
      <ReviewHeader status={review.status} playback={playback} onClose={onClose} />
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        onScrollBeginDrag={playback.startHold}
        onScrollEndDrag={playback.endHold}
        contentContainerStyle={styles.content}
      >
        <CurrentSlide
          key={slide.id}
          slide={slide}
          review={review}
          isAnimated={isAnimated}
          cardRef={cardRef}
        />
        {isAnimated && <TapZones playback={playback} />}
      </ScrollView>
      {(isLastSlide || !isAnimated) && (
        <ReviewFooter playback={playback} cardRef={cardRef} onClose={onClose} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  player: { flex: 1, backgroundColor: colors.background },
  background: { borderRadius: 0 },
  content: { flexGrow: 1, alignItems: "center" },
}));
