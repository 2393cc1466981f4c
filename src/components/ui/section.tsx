import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { AppText } from "./app-text";

type Props = { title: string; trailing?: ReactNode; children: ReactNode };

export function Section({ title, trailing, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" tone="neutral">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
