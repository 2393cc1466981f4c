import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { GoogleReauthorizationPrompt } from "@/components/google/google-reauthorization-prompt";
import { Button, Card, IconTile, ListRow, Section, Spinner } from "@/components/ui";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useIsOnline } from "@/hooks/use-is-online";
import type { CalendarChoice } from "@/services/calendar-sync/calendar-connection";
import { isAccessRefusal } from "@/services/google/google-error";
import { useCalendarSetup } from "../hooks/use-calendar-setup";
import { CalendarChoiceForm } from "./calendar-choice-form";

type Props = { access: GoogleAccess; onConnected?: () => void };

/** Loads the user's calendars and connects the chosen one. */
export function CalendarSetup({ access, onConnected }: Props): ReactNode {
  const { t } = useTranslation();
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
            trailing={<Spinner />}
          />
        </Card>
      </Section>
    );
  }
  if (isAccessRefusal(errorCode)) {
    return <GoogleReauthorizationPrompt access={access} onSignedIn={reloadCalendars} />;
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
