export { RanksScreen } from "./screens/ranks-screen";
