import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, type ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { overlayColors, radius, spacing } from "@/theme";
import { AppText } from "./app-text";
import { Card } from "./card";

type Props = {
  title: string;
  /** Shown above the title. */
  leading?: ReactNode;
  /** Handles Android's back button. A tap outside does not dismiss, so it loses no input. */
  onDismiss: () => void;
  children: ReactNode;
};

/** A modal dialog that is visible for as long as it is mounted. */
export function Dialog({ title, leading, onDismiss, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  // When a reminder opens another screen, iOS dismisses the modal without an event.
  useEffect(() => navigation?.addListener("blur", () => onDismiss()), [navigation, onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingVertical: insets.top + spacing.lg }]}
        >
          <Card style={styles.card}>
            {leading}
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: overlayColors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  card: {
    width: "100%",
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.hero,
  },
});
