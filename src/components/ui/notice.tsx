import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { radius, spacing, useTheme, type Tone } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

const APPEARANCES = {
  error: { tone: "red", icon: "alert-circle" },
  warning: { tone: "gold", icon: "warning" },
  success: { tone: "teal", icon: "checkmark-circle" },
  info: { tone: "brand", icon: "information-circle" },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

type Props = {
  severity: keyof typeof APPEARANCES;
  title?: string;
  message: string;
  icon?: IconName;
};

export function Notice({ severity, title, message, icon }: Props): ReactNode {
  const { tones } = useTheme();
  const { tone, icon: defaultIcon } = APPEARANCES[severity];
  const isAlert = severity !== "info";
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <View
      accessible
      role={isAlert ? "alert" : "note"}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon ?? defaultIcon} size={22} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="rowTitle" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" tone={tone}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
