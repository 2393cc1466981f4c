import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleAccountCard } from "@/components/google/google-account-card";
import { GoogleSignInPrompt } from "@/components/google/google-sign-in-prompt";
import { Screen, ScrollContent } from "@/components/ui";
import { useGoogleAccess } from "@/hooks/use-google-access";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { CalendarFileSection } from "../components/calendar-file-section";
import { CalendarSetup } from "../components/calendar-setup";
import { ConnectedCalendar } from "../components/connected-calendar";

export function CalendarSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useGoogleAccess("calendar");
  const { calendarId, googleAccountEmail } = useSyncConfig();
  const isConnected = calendarId !== null;
  // A calendar stays connected when its session expires, so that signing in again resumes it.
  const email = isConnected ? googleAccountEmail : access.email;

  if (access.isLoading) {
    return null;
  }
  return (
    <Screen>
      <ScrollContent>
        {email !== null && access.isConfigured ? (
          <>
            <GoogleAccountCard email={email} onSignOut={access.signOut} />
            {isConnected && <ConnectedCalendar access={access} />}
            {!isConnected && <CalendarSetup access={access} />}
          </>
        ) : (
          <GoogleSignInPrompt
            access={access}
            icon="calendar-outline"
            title={t("calendarSync.prompt.title")}
            message={t("calendarSync.prompt.message")}
            notGrantedMessage={t("calendarSync.prompt.notGranted")}
          />
        )}
        <CalendarFileSection />
      </ScrollContent>
    </Screen>
  );
}
