import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radius, spacing } from "@/theme";
import { goldGradient, onGoldColor } from "@/theme/term-colors";

type Props = { onPress: () => void };

// At a larger scale, a single word no longer fits between the two icons.
const MAX_FONT_SCALE = 1.4;

export function TermOverBanner({ onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t("home.termOver");
  const message = t("finalReview.watch.finished");

  return (
    <Touchable aria-label={`${title}, ${message}`} onPress={onPress}>
      <LinearGradient
        colors={goldGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        <Icon name="medal" size={30} color={onGoldColor} />
        <View style={styles.text}>
          <AppText variant="section" color={onGoldColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="control" color={onGoldColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        </View>
        <Icon name="play-circle" size={36} color={onGoldColor} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
