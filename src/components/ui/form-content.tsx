import type { ReactNode } from "react";
import { type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { contentStyles } from "./content-styles";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

// Leaves room for the screen's footer and for the error message below the focused input.
const KEYBOARD_CLEARANCE = 136;

/** A `ScrollContent` that keeps the focused input above the keyboard. */
export function FormContent({ style, children }: Props): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.content, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
