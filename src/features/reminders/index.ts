export { ReminderScheduler } from "./components/reminder-scheduler";
export { RemindersScreen } from "./screens/reminders-screen";
