import { openDatabaseAsync } from "expo-sqlite";
import { Appearance } from "react-native";
import { NativeDatePicker, NativeTimePicker } from "@/components/native-pickers";
import type { AppServices } from "@/services/app-services";
import { requestNativeConfirmation } from "@/services/confirmation";

export const nativeServices: AppServices = {
  openDatabase: () => openDatabaseAsync("reveille.db"),
  requestConfirmation: requestNativeConfirmation,
  setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  DatePicker: NativeDatePicker,
  TimePicker: NativeTimePicker,
};
