import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { AppText, Logo } from "./ui";

type Props = { caption: string };

export function BrandHeader({ caption }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Logo size={96} />
      <AppText role="heading" variant="display">
        {t("app.name")}
      </AppText>
      <AppText tone="neutral" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  caption: { textAlign: "center" },
});
