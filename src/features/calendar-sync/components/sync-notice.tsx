import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { Notice } from "@/components/ui";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { isPostponement } from "@/services/calendar-sync/sync-errors";
import type { GoogleErrorCode } from "@/services/google/google-error";

type Props = { code: GoogleErrorCode; failedEntryCount: number };

/** Explains why the connected calendar is not up to date. */
export function SyncNotice({ code, failedEntryCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { autoSync } = useSyncConfig();
  const postponedMessage = t(`calendarSync.postponed.${autoSync ? "automatic" : "manual"}`);

  if (code === "offline") {
    return <GoogleErrorNotice code={code} message={postponedMessage} />;
  }
  if (isPostponement(code)) {
    return (
      <Notice
        severity="warning"
        title={t("google.errors.unavailable.title")}
        message={postponedMessage}
      />
    );
  }
  if (code === "unexpected" && failedEntryCount > 0) {
    return (
      <Notice
        severity="error"
        title={t("calendarSync.rejected.title", { count: failedEntryCount })}
        message={t("calendarSync.rejected.message")}
      />
    );
  }
  return <GoogleErrorNotice code={code} />;
}
