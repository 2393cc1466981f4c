import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useTheme, type Tone } from "@/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

type Props = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
