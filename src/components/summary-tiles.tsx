import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ENTRY_KINDS } from "@/domain/entry";
import { KIND_COLORS } from "@/domain/entry-type";
import type { Summary } from "@/domain/stats";
import { spacing } from "@/theme";
import { KIND_ICONS } from "./kind-icons";
import { AppText, Card, Icon } from "./ui";

type Props = { summary: Summary };

const MIN_TILE_WIDTH = 84;

export function SummaryTiles({ summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const totals = {
    duty: summary.dutyCount,
    leave: summary.leaveDays,
    penalty: summary.penaltyDays,
  };

  return (
    <View style={styles.row}>
      {ENTRY_KINDS.map((kind) => (
        <Card
          key={kind}
          accessible
          aria-label={`${t(`entry.totals.${kind}`)}: ${totals[kind]}`}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <View style={styles.valueRow}>
            <AppText variant="title">{totals[kind]}</AppText>
            <Icon name={KIND_ICONS[kind]} size={18} tone={KIND_COLORS[kind]} />
          </View>
          <AppText variant="label" tone="neutral">
            {t(`entry.totals.${kind}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  valueRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: spacing.md,
  },
});
