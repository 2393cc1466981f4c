import type { ComponentType } from "react";
import type { ColorSchemeName } from "react-native";
import type { SqlExecutor } from "@/db/database";
import type { ConfirmationRequest } from "./confirmation";

/** A picker is mounted only while it is open. `value` is an `IsoDate` or an `IsoTime`. */
export type PickerProps = {
  title: string;
  value: string;
  onSelect: (value: string) => void;
  onDismiss: () => void;
};

/** The dependencies that an entry point or a test replaces. */
export type AppServices = {
  openDatabase: () => Promise<SqlExecutor>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
  DatePicker: ComponentType<PickerProps>;
  TimePicker: ComponentType<PickerProps>;
};
