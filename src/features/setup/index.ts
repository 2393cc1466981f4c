export { DisclaimerScreen } from "./screens/disclaimer-screen";
export { TermSetupScreen } from "./screens/term-setup-screen";
