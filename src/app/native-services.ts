import { AccessibilityInfo, Appearance } from "react-native";
import { NativeDatePicker, NativeTimePicker } from "@/components/native-pickers";
import type { AppServices } from "@/services/app-services";
import { requestNativeConfirmation } from "@/services/confirmation";
import { nativeFileService } from "@/services/native-files";
import { nativeReminderService } from "@/services/reminders/native-reminder-service";

/** The phone's services that both entry points use. */
export const nativeServices = {
  files: nativeFileService,
  reminders: nativeReminderService,
  requestConfirmation: requestNativeConfirmation,
  setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  DatePicker: NativeDatePicker,
  TimePicker: NativeTimePicker,
} satisfies Partial<AppServices>;
