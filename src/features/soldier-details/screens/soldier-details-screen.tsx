import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DetailFields } from "@/components/profile-form/detail-fields";
import { EndDatePreview } from "@/components/profile-form/end-date-preview";
import { TermFields } from "@/components/profile-form/term-fields";
import { AppText, FormContent, SaveFooter, Screen } from "@/components/ui";
import { useFormExit } from "@/hooks/use-form-exit";
import { spacing } from "@/theme";
import { useProfileForm } from "../hooks/use-profile-form";

export function SoldierDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  useFormExit({ isDirty: form.isDirty, isFinished: form.saveStatus === "saved" });

  return (
    <Screen footer={<SaveFooter form={form} />}>
      <FormContent>
        <AppText role="heading" variant="section">
          {t("soldierDetails.sections.personal")}
        </AppText>
        <DetailFields form={form} />
        <AppText role="heading" variant="section" style={styles.termHeading}>
          {t("soldierDetails.sections.term")}
        </AppText>
        <TermFields form={form} />
        <EndDatePreview draft={form.draft} />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ termHeading: { marginTop: spacing.md } });
