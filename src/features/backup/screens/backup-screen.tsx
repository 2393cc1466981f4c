import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleSignInPrompt } from "@/components/google/google-sign-in-prompt";
import { Screen, ScrollContent } from "@/components/ui";
import { useGoogleAccess } from "@/hooks/use-google-access";
import { useOptionalProfile } from "@/hooks/use-stored-data";
import { isAccessError } from "@/services/google/google-error";
import { DriveSection } from "../components/drive-section";
import { FileSection } from "../components/file-section";
import { TaskFailureNotice } from "../components/task-failure-notice";
import { useRestore } from "../hooks/use-restore";
import { useTaskRunner } from "../hooks/use-task-runner";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useGoogleAccess("backup");
  const runner = useTaskRunner();
  const requestRestore = useRestore();
  const purpose = useOptionalProfile() ? "upload" : "restore";

  if (access.isLoading) {
    return null;
  }

  // The footer is visible at any scroll offset. An access error appears beside the sign-in button.
  const { failure } = runner;
  const footer = failure && !isAccessError(failure.error) && (
    <TaskFailureNotice failure={failure} />
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        {access.email === null ? (
          <GoogleSignInPrompt
            access={access}
            icon={purpose === "upload" ? "cloud-upload-outline" : "cloud-download-outline"}
            title={t(`backup.signIn.${purpose}.title`)}
            message={t(`backup.signIn.${purpose}.message`)}
            notGrantedMessage={t("backup.signIn.notGranted")}
          />
        ) : (
          <DriveSection
            access={access}
            email={access.email}
            runner={runner}
            onRestore={requestRestore}
          />
        )}
        <FileSection runner={runner} onRestore={requestRestore} />
      </ScrollContent>
    </Screen>
  );
}
