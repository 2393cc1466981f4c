import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconTile, ListCard, ListRow, Screen, ScrollContent, Section } from "@/components/ui";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { DeleteAllRow } from "../components/delete-all-row";
import { HolidayMarkersRow } from "../components/holiday-markers-row";
import { LanguageSection } from "../components/language-section";
import { LeaveAllowanceRow } from "../components/leave-allowance-row";
import { RemindersRow } from "../components/reminders-row";
import { ThemeSection } from "../components/theme-section";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScrollContent>
        <ThemeSection />
        <LanguageSection />
        <Section title={t("settings.sections.service")}>
          <ListCard>
            <LeaveAllowanceRow />
            <ListRow
              leading={<IconTile icon="pricetags" />}
              title={t("app.screens.EntryTypes")}
              subtitle={t("settings.entryTypesHint")}
              onPress={() => navigation.navigate("EntryTypes")}
            />
            <RemindersRow />
            <HolidayMarkersRow />
          </ListCard>
        </Section>
        <Section title={t("settings.sections.data")}>
          <Card>
            <DeleteAllRow />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
