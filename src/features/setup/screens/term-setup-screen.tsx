import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { EndDatePreview } from "@/components/profile-form/end-date-preview";
import { TermFields } from "@/components/profile-form/term-fields";
import { Button, FormContent, SaveFooter, Screen, TitleBar } from "@/components/ui";
import { createProfileDraft, createProfileDraftSchema } from "@/domain/profile-draft";
import { useToday } from "@/hooks/use-clock";
import { useDraftForm } from "@/hooks/use-draft-form";
import type { ScreenProps } from "@/navigation/routes";
import { ThemeProvider, useTheme } from "@/theme";
import { OptionalDetails } from "../components/optional-details";
import { useCompleteSetup } from "../hooks/use-complete-setup";

export function TermSetupScreen({ navigation, route }: ScreenProps<"TermSetup">): ReactNode {
  const { t } = useTranslation();
  const { mode } = useTheme();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const today = useToday();
  const completeSetup = useCompleteSetup(route.params.disclaimerAcceptedAt);
  const form = useDraftForm({
    schema: createProfileDraftSchema(today),
    initialDraft: createProfileDraft(today),
    saveOutput: completeSetup,
  });

  const footer = (
    <>
      <SaveFooter form={form} label={t("setup.start")} />
      {!isKeyboardVisible && (
        <Button
          variant="secondary"
          icon="cloud-download-outline"
          label={t("setup.restore")}
          onPress={() => navigation.navigate("Backup")}
        />
      )}
    </>
  );

  return (
    <ThemeProvider branch={form.draft.branch} mode={mode}>
      <Screen hasTopInset footer={footer}>
        <TitleBar title={t("setup.title")} />
        <FormContent>
          <TermFields form={form} />
          <EndDatePreview draft={form.draft} />
          <OptionalDetails form={form} />
        </FormContent>
      </Screen>
    </ThemeProvider>
  );
}
