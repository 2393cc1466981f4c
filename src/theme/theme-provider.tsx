import { createContext, useContext, type ReactNode } from "react";
import { DEFAULT_BRANCH, type Branch } from "@/domain/profile";
import { createTheme, type Theme, type ThemeMode } from "./theme";

type Props = { branch: Branch; mode: ThemeMode; children: ReactNode };

const ThemeContext = createContext<Theme>(createTheme(DEFAULT_BRANCH, "light"));

export function ThemeProvider({ branch, mode, children }: Props): ReactNode {
  const theme = createTheme(branch, mode);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
