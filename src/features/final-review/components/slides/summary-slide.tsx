import type { ReactNode, RefObject } from "react";
import { StyleSheet, type View } from "react-native";
import Animated from "react-native-reanimated";
import { useAnnouncement } from "@/hooks/use-announcement";
import { radius } from "@/theme";
import { useCardContent } from "../../hooks/use-card-content";
import { useFadeInStyle } from "../../hooks/use-fade-in-style";
import { useSlideLayout } from "../../hooks/use-slide-layout";
import { Confetti } from "../pictures/confetti";
import type { SlideProps } from "../slide";
import { SummaryCard } from "../summary-card";

type Props = SlideProps & { cardRef: RefObject<View | null> };

/** Nothing inside the card animates, so that it can be captured at any moment. */
export function SummarySlide({ review, entrance, cardRef }: Props): ReactNode {
  const content = useCardContent(review);
  const { cardWidth } = useSlideLayout();
  const fadeInStyle = useFadeInStyle(entrance, 0, 0.4);
  useAnnouncement(`${content.dayCount} ${content.unit}`);

  return (
    <>
      <Animated.View style={[styles.frame, fadeInStyle]}>
        <SummaryCard ref={cardRef} content={content} width={cardWidth} />
      </Animated.View>
      {review.status === "finished" && <Confetti entrance={entrance} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.hero, overflow: "hidden" },
});
