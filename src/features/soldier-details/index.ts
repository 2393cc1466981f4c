export { SoldierDetailsScreen } from "./screens/soldier-details-screen";
