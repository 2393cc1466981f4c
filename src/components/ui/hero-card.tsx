import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { radius, spacing, useTheme } from "@/theme";

/** A card in the branch's gradient. Its content uses `heroColors`. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactNode {
  const { heroGradient } = useTheme();
  return (
    <LinearGradient
      colors={heroGradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, borderRadius: radius.hero },
});
