export { AboutScreen } from "./screens/about-screen";
