import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { spacing } from "@/theme";

type Props = {
  /** The width of the first child relative to the second. */
  widthRatio?: number;
  children: [ReactNode, ReactNode];
};

/** Lays out two controls side by side, or stacked in a compact layout. */
export function FieldRow({ widthRatio = 1, children: [first, second] }: Props): ReactNode {
  const isSideBySide = !useIsCompactLayout();
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      <View style={isSideBySide && { flex: widthRatio }}>{first}</View>
      <View style={isSideBySide && { flex: 1 }}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "flex-end" },
});
