import type { ReactNode } from "react";
import { ScrollView, type StyleProp, type ViewStyle } from "react-native";
import { contentStyles } from "./content-styles";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a screen, with its margins and the gap between its blocks. */
export function ScrollContent({ style, children }: Props): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.content, style]}
    >
      {children}
    </ScrollView>
  );
}
