import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { fonts } from "@/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} tone="red" />
      <AppText variant="secondary" tone="red" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  message: { flex: 1, fontFamily: fonts.bold },
});
