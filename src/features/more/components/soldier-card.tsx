import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, HeroCard, Icon, Touchable } from "@/components/ui";
import { translateRankText } from "@/domain/rank";
import { useProfile } from "@/hooks/use-stored-data";
import { joinDetails } from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { heroColors, radius, spacing } from "@/theme";

export function SoldierCard(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, name, rank, unit } = useProfile();
  const rankText = rank && translateRankText(branch, rank, i18n.language);
  const title = t("app.screens.SoldierDetails");
  const subtitle = joinDetails([name, rankText, unit]) || t("more.soldierDetailsHint");

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate("SoldierDetails")}
    >
      <HeroCard style={styles.card}>
        <View style={styles.avatar}>
          <Icon name="person" size={24} color={heroColors.text} />
        </View>
        <View style={styles.text}>
          <AppText variant="section" color={heroColors.text}>
            {title}
          </AppText>
          <AppText variant="secondary" color={heroColors.label} numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={heroColors.text} />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  avatar: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: heroColors.track,
  },
  text: { flex: 1 },
});
