import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { typography, useTheme, type Tone } from "@/theme";

type Variant = keyof typeof typography;

type Props = TextProps & {
  variant?: Variant;
  /** Selects the tone's foreground colour. `neutral` is the subtle text colour. */
  tone?: Tone;
  /** An explicit colour, for text on a filled surface. */
  color?: string;
};

// Large type is already legible, and at 200% a single word would overflow the screen.
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  countdown: 1,
  display: 1.2,
  title: 1.4,
};

export function AppText({ variant = "body", tone, color, style, ...textProps }: Props): ReactNode {
  const theme = useTheme();
  const themeColor = tone ? theme.tones[tone].foreground : theme.colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], { color: color ?? themeColor }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
