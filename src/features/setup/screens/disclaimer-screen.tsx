import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BrandHeader } from "@/components/brand-header";
import { DisclaimerCard } from "@/components/disclaimer-card";
import { Button, Screen, ScrollContent } from "@/components/ui";
import type { ScreenProps } from "@/navigation/routes";

export function DisclaimerScreen({ navigation }: ScreenProps<"Disclaimer">): ReactNode {
  const { t } = useTranslation();

  function acceptDisclaimer(): void {
    navigation.replace("TermSetup", { disclaimerAcceptedAt: new Date().toISOString() });
  }

  return (
    <Screen hasTopInset footer={<Button label={t("setup.accept")} onPress={acceptDisclaimer} />}>
      <ScrollContent style={styles.content}>
        <BrandHeader caption={t("app.tagline")} />
        <DisclaimerCard />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: "center", paddingBottom: 64 } });
