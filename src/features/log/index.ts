export { LogScreen } from "./screens/log-screen";
