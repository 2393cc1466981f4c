import { Linking, Platform } from "react-native";
import { nativeServices } from "@/app/native-services";
import type { AppServices } from "@/services/app-services";
import { createDevGoogleServices } from "./dev-google";
import { requestDialogConfirmation } from "./fakes/confirmation";
import { browserFileService } from "./fakes/files";
import { BrowserDatePicker, BrowserTimePicker } from "./fakes/pickers";
import { createFakeReminderService } from "./fakes/reminders";
import { openDevDatabase } from "./open-dev-database";

function createBrowserServices(parameters: URLSearchParams): Partial<AppServices> {
  return {
    files: browserFileService,
    reminders: createFakeReminderService({
      isPermissionRefused: parameters.get("notifications") === "refused",
    }),
    requestConfirmation: requestDialogConfirmation,
    setNativeColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
    },
    // A browser cannot detect a screen reader, so react-native-web always reports one.
    isScreenReaderEnabled: () => Promise.resolve(parameters.get("screenReader") === "on"),
    DatePicker: BrowserDatePicker,
    TimePicker: BrowserTimePicker,
  };
}

/** Creates the services as the query parameters of the link that opened the app configure them. */
export async function createDevServices(): Promise<AppServices> {
  const url = await Linking.getInitialURL();
  const parameters = url ? new URL(url).searchParams : new URLSearchParams();
  return {
    ...nativeServices,
    ...(await createDevGoogleServices(parameters)),
    ...(Platform.OS === "web" ? createBrowserServices(parameters) : {}),
    openDatabase: () => openDevDatabase(parameters),
  };
}
