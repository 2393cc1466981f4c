import type { ReactNode } from "react";
import { SystemBars } from "@/components/system-bars";
import { DEFAULT_BRANCH } from "@/domain/profile";
import { useOptionalProfile } from "@/hooks/use-stored-data";
import { ThemeProvider } from "@/theme";
import { useThemeMode } from "./use-preferences";

type Props = { children: ReactNode };

/** Provides the theme of the user's branch in the preferred mode. */
export function AppThemeProvider({ children }: Props): ReactNode {
  const branch = useOptionalProfile()?.branch ?? DEFAULT_BRANCH;
  const mode = useThemeMode();
  return (
    <ThemeProvider branch={branch} mode={mode}>
      <SystemBars />
      {children}
    </ThemeProvider>
  );
}
