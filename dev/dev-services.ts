import { Platform } from "react-native";
import { nativeServices } from "@/app/native-services";
import type { AppServices } from "@/services/app-services";
import { requestDialogConfirmation } from "./fakes/confirmation";
import { BrowserDatePicker, BrowserTimePicker } from "./fakes/pickers";
import { openDevDatabase } from "./open-dev-database";

const browserServices: Partial<AppServices> = {
  requestConfirmation: requestDialogConfirmation,
  setNativeColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
  },
  DatePicker: BrowserDatePicker,
  TimePicker: BrowserTimePicker,
};

export const devServices: AppServices = {
  ...nativeServices,
  ...(Platform.OS === "web" ? browserServices : {}),
  openDatabase: openDevDatabase,
};
