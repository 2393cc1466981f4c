import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./ui";

type Props = { marker: ReactNode; label: string };

export function LegendItem({ marker, label }: Props): ReactNode {
  return (
    <View style={styles.item}>
      {marker}
      <AppText variant="label" tone="neutral" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 5 },
  label: { flexShrink: 1 },
});
