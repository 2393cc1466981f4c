export { StatsScreen } from "./screens/stats-screen";
