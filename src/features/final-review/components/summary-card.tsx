import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import { HeroCard, Icon, Logo } from "@/components/ui";
import { fonts, heroColors } from "@/theme";
import { CARD_ASPECT_RATIO } from "../capture-card";
import type { CardContent } from "../hooks/use-card-content";

type Props = { content: CardContent; width: number; ref: RefObject<View | null> };

type CardTextProps = TextProps & { variant: keyof typeof TEXT_STYLES; scale: number };

/** The card width at which the sizes in this file apply. */
const BASE_WIDTH = 360;
const MAX_SHORT_VALUE_LENGTH = 12;
const LINE_HEIGHT_EM = 1.36;
const TEXT_STYLES = {
  number: { fontFamily: fonts.extraBold, fontSize: 100, color: heroColors.gold },
  unit: { fontFamily: fonts.extraBold, fontSize: 27, color: heroColors.text },
  value: { fontFamily: fonts.extraBold, fontSize: 21, color: heroColors.text },
  longValue: { fontFamily: fonts.extraBold, fontSize: 15, color: heroColors.text },
  label: { fontFamily: fonts.bold, fontSize: 13, color: heroColors.label },
  appName: { fontFamily: fonts.extraBold, fontSize: 17, color: heroColors.text },
};

function CardText({ variant, scale, style, ...textProps }: CardTextProps): ReactNode {
  const fontSize = TEXT_STYLES[variant].fontSize * scale;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      style={[TEXT_STYLES[variant], { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }, style]}
      {...textProps}
    />
  );
}

/**
 * Every size is proportional to `width`, so the shared image is the same on every phone. The
 * corners are square, because messaging apps fill transparent pixels with black or white.
 */
export function SummaryCard({ content, width, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const scale = width / BASE_WIDTH;

  const stats = content.stats.map(({ label, value }) => (
    <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <CardText
        variant={value.length > MAX_SHORT_VALUE_LENGTH ? "longValue" : "value"}
        scale={scale}
      >
        {value}
      </CardText>
      <CardText variant="label" scale={scale}>
        {label}
      </CardText>
    </View>
  ));

  return (
    // Without `collapsable={false}`, the renderer omits this view and there is nothing to capture.
    <View ref={ref} collapsable={false} style={{ width, aspectRatio: CARD_ASPECT_RATIO }}>
      <HeroCard
        style={[styles.card, { paddingHorizontal: 24 * scale, paddingVertical: 24 * scale }]}
      >
        <View style={styles.row}>
          <CardText variant="label" scale={scale} style={styles.overline}>
            {content.overline}
          </CardText>
          <Icon name="medal" size={28 * scale} color={heroColors.gold} />
        </View>
        <View accessible role="heading" aria-label={`${content.dayCount} ${content.unit}`}>
          <CardText variant="number" scale={scale} style={{ marginVertical: -18 * scale }}>
            {content.dayCount}
          </CardText>
          <CardText variant="unit" scale={scale}>
            {content.unit}
          </CardText>
        </View>
        <View style={[styles.stats, { rowGap: 16 * scale, paddingVertical: 20 * scale }]}>
          {stats}
        </View>
        <View style={[styles.row, { gap: 8 * scale }]}>
          <Logo size={32 * scale} />
          <CardText variant="appName" scale={scale}>
            {t("app.name")}
          </CardText>
        </View>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: "space-between", borderRadius: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  overline: { flex: 1 },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: heroColors.track,
  },
  stat: { width: "49%", justifyContent: "flex-end" },
});
