import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { Notice } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { isPostponement } from "@/services/calendar-sync/sync-errors";
import type { GoogleErrorCode } from "@/services/google/google-error";

type Props = { errorCode: GoogleErrorCode | null; failedEntryCount: number };

/** Explains what, if anything, keeps the connected calendar from being updated. */
export function SyncNotice({ errorCode, failedEntryCount }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { autoSync } = useSyncConfig();
  const postponedMessage = t(`calendarSync.postponed.${autoSync ? "automatic" : "manual"}`);

  if (!isOnline) {
    return <GoogleErrorNotice code="offline" message={postponedMessage} />;
  }
  if (errorCode === null) {
    return null;
  }
  if (isPostponement(errorCode)) {
    return (
      <Notice
        severity="warning"
        title={t("calendarSync.postponed.title")}
        message={postponedMessage}
      />
    );
  }
  if (errorCode === "unexpected" && failedEntryCount > 0) {
    return (
      <Notice
        severity="error"
        title={t("calendarSync.rejected.title", { count: failedEntryCount })}
        message={t("calendarSync.rejected.message")}
      />
    );
  }
  return <GoogleErrorNotice code={errorCode} />;
}
