export { TermOverviewScreen } from "./screens/term-overview-screen";
