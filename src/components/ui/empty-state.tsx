import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useTheme, type Tone } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = { icon: IconName; tone?: Tone; title: string; message: string; action?: ReactNode };

/** Fills the available space for an empty, no-results or error state. */
export function EmptyState({ icon, tone = "brand", title, message, action }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={44} tone={tone} />
      </View>
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="neutral" style={styles.text}>
        {message}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  text: { maxWidth: 310, textAlign: "center" },
  action: { maxWidth: "100%", marginTop: spacing.md },
});
