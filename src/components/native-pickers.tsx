import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { toIsoDate, toIsoTime, toLocalDateTime } from "@/domain/dates";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import type { PickerProps } from "@/services/app-services";
import { useTheme } from "@/theme";
import { Button, Dialog, DialogActions } from "./ui";

type PlatformPickerProps = {
  mode: "date" | "time";
  title: string;
  value: Date;
  onSelect: (value: Date) => void;
  onDismiss: () => void;
};

const MONDAY = 1;
// Noon exists on every date; midnight does not in a zone that changes its clocks then.
const DATE_PICKER_TIME = "12:00";
// No zone changed its clocks on this date, so it has every wall-clock time.
const TIME_PICKER_DATE = "2024-01-10";

function AndroidPicker({ mode, value, onSelect, onDismiss }: PlatformPickerProps): ReactNode {
  // Opening again on a later render would reset the selection in the dialog.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_, selectedValue) => onSelect(selectedValue),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosPicker({ mode, title, value, onSelect, onDismiss }: PlatformPickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const isCompact = useIsCompactLayout();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <DateTimePicker
        mode={mode}
        value={selectedValue}
        // The inline calendar has a minimum width that a compact dialog lacks.
        display={mode === "date" && !isCompact ? "inline" : "spinner"}
        // Both locales have a 24-hour clock and start the week on Monday.
        locale={i18n.language === "el" ? "el-GR" : "en-GB"}
        themeVariant={theme.mode}
        accentColor={theme.colors.brand}
        onValueChange={(_, changedValue) => setSelectedValue(changedValue)}
        style={styles.iosPicker}
      />
      <DialogActions
        onCancel={onDismiss}
        confirmButton={<Button label={t("common.done")} onPress={() => onSelect(selectedValue)} />}
      />
    </Dialog>
  );
}

const PlatformPicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

export function NativeDatePicker({ value, onSelect, ...pickerProps }: PickerProps): ReactNode {
  return (
    <PlatformPicker
      mode="date"
      value={toLocalDateTime(value, DATE_PICKER_TIME)}
      onSelect={(date) => onSelect(toIsoDate(date))}
      {...pickerProps}
    />
  );
}

export function NativeTimePicker({ value, onSelect, ...pickerProps }: PickerProps): ReactNode {
  return (
    <PlatformPicker
      mode="time"
      value={toLocalDateTime(TIME_PICKER_DATE, value)}
      onSelect={(date) => onSelect(toIsoTime(date))}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({ iosPicker: { alignSelf: "center" } });
