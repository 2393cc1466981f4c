import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { GoogleSignInButton } from "@/components/google/google-sign-in-button";
import { Button, Card, IconTile, ListRow, Section } from "@/components/ui";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useIsOnline } from "@/hooks/use-is-online";
import type { CalendarChoice } from "@/services/calendar-sync/calendar-connection";
import { isAccessRefusal } from "@/services/calendar-sync/sync-errors";
import { useTheme } from "@/theme";
import { useCalendarSetup } from "../hooks/use-calendar-setup";
import { CalendarChoiceForm } from "./calendar-choice-form";

type Props = { access: GoogleAccess; onConnected?: () => void };

/** Loads the user's calendars and connects the chosen one. */
export function CalendarSetup({ access, onConnected }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { calendars, isLoading, errorCode, reloadCalendars, submitChoice } = useCalendarSetup();

  async function connectChoice(choice: CalendarChoice): Promise<void> {
    if (await submitChoice(choice)) {
      onConnected?.();
    }
  }

  if (isLoading) {
    return (
      <Section title={t("calendarSync.choice.title")}>
        <Card>
          <ListRow
            leading={<IconTile icon="calendar" tone="neutral" />}
            title={t("calendarSync.choice.loading")}
            titleTone="neutral"
            trailing={<ActivityIndicator color={colors.brand} />}
          />
        </Card>
      </Section>
    );
  }
  if (isAccessRefusal(errorCode)) {
    return (
      <>
        <GoogleErrorNotice code={access.signInErrorCode ?? "notGranted"} />
        <GoogleSignInButton access={access} onSignedIn={reloadCalendars} />
      </>
    );
  }
  return (
    <>
      {errorCode && <GoogleErrorNotice code={errorCode} />}
      {calendars ? (
        <CalendarChoiceForm calendars={calendars} onSubmit={connectChoice} />
      ) : (
        <Button
          icon="refresh"
          label={t("common.retry")}
          isDisabled={!isOnline}
          onPress={reloadCalendars}
        />
      )}
    </>
  );
}
