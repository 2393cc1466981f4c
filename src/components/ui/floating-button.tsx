import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { layout, radius, shadows, spacing } from "@/theme";
import { Button } from "./button";

/** The bottom padding that lets content scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = layout.buttonHeight + spacing.xxl;

export function FloatingButton(props: Omit<ComponentProps<typeof Button>, "style">): ReactNode {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-end", borderRadius: radius.pill, boxShadow: shadows.floating },
});
