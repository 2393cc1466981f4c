import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard, Screen, ScrollContent, Section, TitleBar } from "@/components/ui";
import { useNotes } from "@/hooks/use-stored-data";
import { BackupRow } from "../components/backup-row";
import { CalendarSyncRow } from "../components/calendar-sync-row";
import { MenuRow } from "../components/menu-row";
import { SoldierCard } from "../components/soldier-card";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const noteCount = useNotes().length;

  return (
    <Screen hasTopInset>
      <TitleBar title={t("app.tabs.More")} />
      <ScrollContent>
        <SoldierCard />
        <Section title={t("more.sections.service")}>
          <ListCard>
            <MenuRow
              route="Notes"
              icon="document-text"
              title={t("app.screens.Notes")}
              subtitle={t("more.noteCount", { count: noteCount })}
            />
            <MenuRow
              route="Ranks"
              icon="ribbon"
              title={t("app.screens.Ranks")}
              subtitle={t("more.ranksHint")}
            />
          </ListCard>
        </Section>
        <Section title={t("more.sections.data")}>
          <ListCard>
            <BackupRow />
            <CalendarSyncRow />
          </ListCard>
        </Section>
        <Section title={t("more.sections.app")}>
          <ListCard>
            <MenuRow
              route="Settings"
              icon="settings"
              title={t("app.screens.Settings")}
              subtitle={t("more.settingsHint")}
            />
            <MenuRow
              route="About"
              icon="information-circle"
              title={t("more.about")}
              subtitle={t("more.version", { version: Constants.expoConfig?.version })}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
