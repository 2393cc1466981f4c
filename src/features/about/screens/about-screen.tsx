import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BrandHeader } from "@/components/brand-header";
import { DisclaimerCard } from "@/components/disclaimer-card";
import { Screen, ScrollContent, TitledCard } from "@/components/ui";
import { Topic } from "../components/topic";

const PRIVACY_TOPICS = ["tracking", "google", "sharing", "deviceBackup", "deletion"] as const;
const SOURCE_TOPICS = ["terms", "leave", "ranks", "holidays"] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <BrandHeader caption={t("more.version", { version: Constants.expoConfig?.version })} />
        <DisclaimerCard />
        <TitledCard icon="shield-checkmark" title={t("about.privacyTitle")}>
          {PRIVACY_TOPICS.map((id) => (
            <Topic
              key={id}
              title={t(`about.privacy.${id}.title`)}
              message={t(`about.privacy.${id}.message`)}
            />
          ))}
        </TitledCard>
        <TitledCard icon="library" title={t("about.sourcesTitle")}>
          {SOURCE_TOPICS.map((id) => (
            <Topic
              key={id}
              title={t(`about.sources.${id}.title`)}
              message={t(`about.sources.${id}.limits`)}
              attribution={t(`about.sources.${id}.attribution`)}
            />
          ))}
        </TitledCard>
      </ScrollContent>
    </Screen>
  );
}
