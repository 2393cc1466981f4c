import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Screen,
  ScrollContent,
  TitleBar,
} from "@/components/ui";
import { toIsoMonth, type IsoDate } from "@/domain/dates";
import { useToday } from "@/hooks/use-clock";
import { useRecordSnapshot } from "@/hooks/use-record-snapshot";
import { CalendarContent } from "../components/calendar-content";
import { SyncStatusButton } from "../components/sync-status-button";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const record = useRecordSnapshot();
  const today = useToday();
  // While this is `null`, the selection follows `today` past midnight.
  const [requestedDate, setRequestedDate] = useState<IsoDate | null>(null);
  const selectedDate = requestedDate ?? today;

  const todayButton = toIsoMonth(selectedDate) !== toIsoMonth(today) && (
    <FloatingButton
      size="small"

      label={t("common.today")}
      onPress={() => setRequestedDate(null)}
    />
  );

  return (
    <Screen hasTopInset floatingButton={todayButton}>
      <TitleBar title={t("app.tabs.Calendar")} trailing={<SyncStatusButton />} />
      <ScrollContent style={styles.content}>
        <CalendarContent
          record={record}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setRequestedDate}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
