import { StyleSheet } from "react-native";
import { layout, spacing } from "@/theme";

export const contentStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
