import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, spacing } from "@/theme";
import { AppText } from "./app-text";

type Props = { title: string; overline?: string; trailing?: ReactNode };

export function TitleBar({ title, overline, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {overline ? (
          <AppText variant="label" tone="neutral">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
