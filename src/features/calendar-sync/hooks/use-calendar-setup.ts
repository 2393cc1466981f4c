import { useMutation, useQuery } from "@tanstack/react-query";
import { queryKeys } from "@/hooks/query-keys";
import { useIsOnline } from "@/hooks/use-is-online";
import { useReloadStoredData } from "@/hooks/use-reload-stored-data";
import { useServices } from "@/hooks/use-services";
import { connectCalendar, type CalendarChoice } from "@/services/calendar-sync/calendar-connection";
import type { GoogleCalendar } from "@/services/google/calendar-client";
import { getGoogleErrorCode, type GoogleErrorCode } from "@/services/google/google-error";
import { requestSync } from "@/store/sync-request-store";

type CalendarSetup = {
  /** `undefined` until the list has loaded. */
  calendars: GoogleCalendar[] | undefined;
  isLoading: boolean;
  /** Why the list could not load, or why the last `submitChoice` failed. */
  errorCode: GoogleErrorCode | null;
  reloadCalendars: () => void;
  /** Resolves with whether the calendar was connected. */
  submitChoice: (choice: CalendarChoice) => Promise<boolean>;
};

export function useCalendarSetup(): CalendarSetup {
  const services = useServices();
  const isOnline = useIsOnline();
  const reloadStoredData = useReloadStoredData();

  const query = useQuery({
    queryKey: queryKeys.googleCalendars,
    queryFn: () => services.calendarClient.listCalendars(),
    enabled: isOnline,
    // A cached list could offer a deleted calendar, or one of another account.
    gcTime: 0,
  });
  const mutation = useMutation({
    async mutationFn(choice: CalendarChoice) {
      await connectCalendar(services, choice);
      // Requested first, so that it shares the sync that starts when `autoSync` turns on.
      requestSync();
      await reloadStoredData();
    },
  });
  const error = mutation.error ?? query.error;

  return {
    calendars: query.data,
    isLoading: query.isLoading,
    errorCode: isOnline ? error && getGoogleErrorCode(error) : "offline",
    reloadCalendars() {
      mutation.reset();
      void query.refetch();
    },
    submitChoice: (choice) =>
      mutation.mutateAsync(choice).then(
        () => true,
        () => false,
      ),
  };
}
