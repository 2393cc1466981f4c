import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Screen, ScrollContent, Section } from "@/components/ui";
import { DeleteAllRow } from "../components/delete-all-row";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <Section title={t("settings.sections.data")}>
          <Card>
            <DeleteAllRow />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
