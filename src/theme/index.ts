export { createStyleHook } from "./create-style-hook";
export type { Theme, ThemeMode, Tone } from "./theme";
export { ThemeProvider, useTheme } from "./theme-provider";
export * from "./tokens";
