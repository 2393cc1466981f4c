import type { ComponentType } from "react";
import type { ColorSchemeName } from "react-native";
import type { Database, SqlExecutor } from "@/db/database";
import type { TaskQueue } from "@/lib/task-queue";
import type { ConfirmationRequest } from "./confirmation";
import type { FileService } from "./files";
import type { GoogleServices } from "./google/google-services";
import type { NetworkStatus } from "./network-status";
import type { ReminderService } from "./reminders/reminder-service";

/** A picker is mounted only while it is open. `value` is an `IsoDate` or an `IsoTime`. */
export type PickerProps = {
  title: string;
  value: string;
  onSelect: (value: string) => void;
  onDismiss: () => void;
};

/** The dependencies that an entry point or a test replaces. */
export type AppServices = GoogleServices & {
  openDatabase: () => Promise<SqlExecutor>;
  networkStatus: NetworkStatus;
  files: FileService;
  reminders: ReminderService;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  DatePicker: ComponentType<PickerProps>;
  TimePicker: ComponentType<PickerProps>;
};

/** The injected services, plus those that start-up creates. */
export type RuntimeServices = AppServices & {
  database: Database;
  /** Runs sync, restore, sign-out and "Delete all data" one at a time. */
  taskQueue: TaskQueue;
};
