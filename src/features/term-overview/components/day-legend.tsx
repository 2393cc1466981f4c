import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LegendItem } from "@/components/legend-item";
import type { TermMonth } from "@/domain/term-overview";
import { createStyleHook, radius, spacing, useTheme } from "@/theme";
import { CELL_HEIGHTS, CELL_WIDTH, getCellColors, listOccurringStates } from "../day-cells";

type Props = { months: TermMonth[] };

export function DayLegend({ months }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const cellColors = getCellColors(theme);

  return (
    <View style={styles.legend}>
      {listOccurringStates(months).map((state) => (
        <LegendItem
          key={state}
          marker={
            <View
              style={[
                styles.cell,
                { height: CELL_HEIGHTS[state], backgroundColor: cellColors[state] },
              ]}
            />
          }
          label={t(`termOverview.dayStates.${state}`)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cell: { width: CELL_WIDTH, borderRadius: radius.pill },
}));
