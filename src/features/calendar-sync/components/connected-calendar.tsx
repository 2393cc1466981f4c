import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleSignInButton } from "@/components/google/google-sign-in-button";
import { Button } from "@/components/ui";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSyncSummary } from "@/hooks/use-sync-summary";
import { isMissingResource } from "@/services/calendar-sync/sync-errors";
import { isAccessRefusal } from "@/services/google/google-error";
import { useSyncRunner } from "../hooks/use-sync-runner";
import { CalendarChange } from "./calendar-change";
import { SyncNotice } from "./sync-notice";
import { SyncSettingsCard } from "./sync-settings-card";
import { SyncStatusCard } from "./sync-status-card";

type Props = { access: GoogleAccess };

export function ConnectedCalendar({ access }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const summary = useSyncSummary();
  const { isSyncing, runSync } = useSyncRunner();
  const { isRunning, runAction: syncNow } = useExclusiveAction(() => runSync());
  const [isChangingCalendar, setIsChangingCalendar] = useState(false);
  const isCalendarMissing = isMissingResource(summary.errorCode);

  if (isCalendarMissing || isChangingCalendar) {
    return (
      <CalendarChange
        access={access}
        isCalendarMissing={isCalendarMissing}
        onClose={() => setIsChangingCalendar(false)}
      />
    );
  }

  const isBusy = isSyncing || isRunning;
  const isSignInRequired = access.email === null || isAccessRefusal(summary.errorCode);
  const errorCode = isSignInRequired ? (access.signInErrorCode ?? "notGranted") : summary.errorCode;

  return (
    <>
      {!isBusy && <SyncNotice errorCode={errorCode} failedEntryCount={summary.counts.error} />}
      <SyncStatusCard summary={summary} isSyncing={isBusy} />
      {isSignInRequired && !isBusy ? (
        <GoogleSignInButton access={access} onSignedIn={syncNow} />
      ) : (
        <Button
          icon="sync"
          label={t("calendarSync.syncNow")}
          isBusy={isBusy}
          isDisabled={!isOnline}
          onPress={syncNow}
        />
      )}
      <SyncSettingsCard onChangeCalendar={() => setIsChangingCalendar(true)} />
    </>
  );
}
