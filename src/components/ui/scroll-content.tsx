import type { ReactNode } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { layout, spacing } from "@/theme";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a screen, with its margins and the gap between its blocks. */
export function ScrollContent({ style, children }: Props): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
  );
}

/** A `ScrollContent` that keeps the focused input above the keyboard. */
export function FormContent({ style, children }: Props): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

// Leaves room for the screen's footer and for the error message below the focused input.
const KEYBOARD_CLEARANCE = 136;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
