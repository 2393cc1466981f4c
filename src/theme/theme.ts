import type { EntryTypeColor } from "@/domain/entry-type";
import type { Branch } from "@/domain/profile";
import { accentColors, branchColors, heroGradients } from "./tokens";

export type ThemeMode = "light" | "dark";

/** A foreground and a soft background. `red` also marks errors, `gold` warnings, `teal` success. */
export type Tone = EntryTypeColor | "brand" | "neutral";

export type Theme = {
  mode: ThemeMode;
  colors: (typeof branchColors)[Branch][ThemeMode];
  tones: Record<Tone, { foreground: string; background: string }>;
  heroGradient: readonly [string, string];
};

export function createTheme(branch: Branch, mode: ThemeMode): Theme {
  const colors = branchColors[branch][mode];
  return {
    mode,
    colors,
    tones: {
      ...accentColors[mode],
      brand: { foreground: colors.brand, background: colors.brandSoft },
      neutral: { foreground: colors.textSubtle, background: colors.surfaceMuted },
    },
    heroGradient: heroGradients[branch],
  };
}
