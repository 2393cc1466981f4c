import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import type { TypeTotal } from "@/domain/stats";
import { heroColors, radius, spacing } from "@/theme";
import { useTypeRows } from "../hooks/use-type-rows";

type Props = { typeTotals: TypeTotal[]; color: string };

export function TypeChips({ typeTotals, color }: Props): ReactNode {
  const rows = useTypeRows(typeTotals);
  return (
    <View style={styles.chips}>
      {rows.map(({ key, label, total }) => (
        <View key={key} accessible aria-label={`${label}: ${total}`} style={styles.chip}>
          <AppText variant="control" color={heroColors.text} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="rowTitle" color={color}>
            {total}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: heroColors.track,
  },
  label: { flexShrink: 1 },
});
