export { AutoSync } from "./components/auto-sync";
export { CalendarSyncScreen } from "./screens/calendar-sync-screen";
