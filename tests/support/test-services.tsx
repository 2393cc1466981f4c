import { TextInput } from "react-native";
import { requestDialogConfirmation } from "@dev/fakes/confirmation";

function TestPicker({ onSelect }) {
  return <TextInput aria-label="Picker value" onChangeText={onSelect} />;
}

export function createTestServices(connection) {
  return {
    openDatabase: async () => connection,
    requestConfirmation: requestDialogConfirmation,
    setNativeColorScheme: jest.fn(),
    DatePicker: TestPicker,
    TimePicker: TestPicker,
  };
}
