import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleAccountCard } from "@/components/google/google-account-card";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { GoogleReauthorizationPrompt } from "@/components/google/google-reauthorization-prompt";
import { Button } from "@/components/ui";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useIsOnline } from "@/hooks/use-is-online";
import { useOptionalProfile } from "@/hooks/use-stored-data";
import { isAccessError } from "@/services/google/google-error";
import { useDriveActions } from "../hooks/use-drive-actions";
import { useDriveList } from "../hooks/use-drive-list";
import type { RequestRestore } from "../hooks/use-restore";
import type { TaskRunner } from "../hooks/use-task-runner";
import { DriveBackupList } from "./drive-backup-list";

type Props = { access: GoogleAccess; email: string; runner: TaskRunner; onRestore: RequestRestore };

/** The account, "Back up now" and the list, for a user who is signed in. */
export function DriveSection({ access, email, runner, onRestore }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasProfile = useOptionalProfile() !== null;
  const list = useDriveList(email);
  const actions = useDriveActions(list, runner, onRestore);

  const isSignInRequired = isOnline && [list.error, runner.failure?.error].some(isAccessError);
  const isUploading = runner.activeTask?.type === "upload";
  const isDisabled = !isOnline || isSignInRequired || runner.activeTask !== null;

  function resumeAfterSignIn(): void {
    runner.clearFailure();
    list.refreshList();
  }

  return (
    <>
      <GoogleAccountCard
        email={email}
        onSignOut={() => access.signOut().then(runner.clearFailure)}
      />
      {!isOnline && <GoogleErrorNotice code="offline" message={t("backup.offline")} />}
      {isSignInRequired && (
        <GoogleReauthorizationPrompt access={access} onSignedIn={resumeAfterSignIn} />
      )}
      {hasProfile && !isSignInRequired && (
        <Button
          icon="cloud-upload-outline"
          label={isUploading ? t("backup.upload.inProgress") : t("backup.upload.label")}
          isBusy={isUploading}
          isDisabled={isDisabled && !isUploading}
          onPress={actions.uploadBackup}
        />
      )}
      <DriveBackupList
        list={list}
        actions={actions}
        activeTask={runner.activeTask}
        isDisabled={isDisabled}
      />
    </>
  );
}
