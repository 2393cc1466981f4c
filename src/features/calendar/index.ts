export { CalendarScreen } from "./screens/calendar-screen";
