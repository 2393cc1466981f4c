import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { AppText } from "@/components/ui";
import type { DutyHighlights, TermReview } from "@/domain/term-review";
import { useAnnouncement } from "@/hooks/use-announcement";
import { heroColors, spacing } from "@/theme";
import type { Entrance } from "../entrance";
import { useFadeInStyle } from "../hooks/use-fade-in-style";
import { useSlideLayout } from "../hooks/use-slide-layout";
import { CountUpNumber } from "./count-up-number";

export type SlideProps = { review: TermReview; entrance: Entrance };

export type DutySlideProps = SlideProps & { highlights: DutyHighlights };

/** `lead`, `count` and `title` form one sentence: "You served", 275, "days". */
type Props = {
  entrance: Entrance;
  lead: string;
  /** Without a count, `title` is enlarged and takes `accentColor`. */
  count?: number;
  title: string;
  accentColor?: string;
  captions?: string[];
  footnote?: string;
  /** The picture. */
  children: ReactNode;
};

const MAX_FONT_SCALE = 1.6;

export function Slide({
  entrance,
  lead,
  count,
  title,
  accentColor = heroColors.gold,
  captions = [],
  footnote,
  children,
}: Props): ReactNode {
  const { width } = useSlideLayout().pictureSize;
  const slideStyle = useFadeInStyle(entrance, 0, 0.3);
  const captionStyle = useFadeInStyle(entrance, 0.7, 0.95);
  const hasCount = count !== undefined;
  const headline = hasCount ? `${lead} ${count} ${title}` : `${lead} ${title}`;
  useAnnouncement([`${headline}.`, ...captions].join(" "));

  return (
    <Animated.View style={[styles.slide, { width }, slideStyle]}>
      <View style={styles.topSpacer} />
      <View accessible role="heading" aria-label={headline}>
        <AppText variant="title" color={heroColors.text} style={styles.lead}>
          {lead}
        </AppText>
        {hasCount && <CountUpNumber value={count} color={accentColor} entrance={entrance} />}
        <AppText
          variant={hasCount ? "display" : "countdown"}
          color={hasCount ? heroColors.text : accentColor}
          style={!hasCount && styles.enlargedTitle}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.picture}>{children}</View>
      <Animated.View style={[styles.captions, captionStyle]}>
        {captions.map((caption) => (
          <AppText
            key={caption}
            variant="control"
            color={heroColors.text}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.caption}
          >
            {caption}
          </AppText>
        ))}
        {footnote ? <AppText color={heroColors.label}>{footnote}</AppText> : null}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, paddingBottom: spacing.md },
  // Takes only the height that the content leaves free.
  topSpacer: { flexGrow: 1, maxHeight: 44 },
  lead: { fontSize: 22, lineHeight: 28 },
  enlargedTitle: { fontSize: 60, lineHeight: 70 },
  picture: { gap: spacing.lg, marginVertical: spacing.xxl },
  captions: { gap: 2 },
  caption: { fontSize: 17, lineHeight: 24 },
});
