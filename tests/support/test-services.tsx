import { TextInput } from "react-native";
import { requestDialogConfirmation } from "@dev/fakes/confirmation";
import { createFakeGoogleServices } from "@dev/fakes/google";
import { createFakeReminderService } from "@dev/fakes/reminders";

function TestPicker({ onSelect }) {
  return <TextInput aria-label="Picker value" onChangeText={onSelect} />;
}

export function createTestServices(connection) {
  return {
    ...createFakeGoogleServices(),
    files: {
      shareFile: jest.fn(async () => {}),
      pickTextFile: jest.fn(async () => null),
      clearExportCache: jest.fn(async () => {}),
    },
    reminders: createFakeReminderService({ isPermissionRefused: false }),
    openDatabase: async () => connection,
    requestConfirmation: requestDialogConfirmation,
    setNativeColorScheme: jest.fn(),
    isScreenReaderEnabled: async () => false,
    DatePicker: TestPicker,
    TimePicker: TestPicker,
  };
}
