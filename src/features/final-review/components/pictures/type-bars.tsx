import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "@/components/ui";
import type { TypeTotal } from "@/domain/stats";
import { heroColors, radius, spacing } from "@/theme";
import { getStaggeredProgress, type Entrance } from "../../entrance";
import { useSlideLayout } from "../../hooks/use-slide-layout";
import { useTypeRows } from "../../hooks/use-type-rows";

type Props = { typeTotals: TypeTotal[]; entrance: Entrance };

type BarProps = { width: number; index: number; barCount: number; entrance: Entrance };

const BAR_HEIGHT = 12;
const GAP_TO_PICTURE_RATIO = 0.05;

function Bar({ width, index, barCount, entrance }: BarProps): ReactNode {
  const growthStyle = useAnimatedStyle(() => {
    const progress = getStaggeredProgress(entrance.get(), index, barCount);
    return { transform: [{ translateX: width * (progress - 1) }] };
  });
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.bar, { width }, growthStyle]} />
    </View>
  );
}

export function TypeBars({ typeTotals, entrance }: Props): ReactNode {
  const { width, height } = useSlideLayout().pictureSize;
  const rows = useTypeRows(typeTotals);
  const maxTotal = Math.max(...rows.map((row) => row.total));

  return (
    <View style={{ gap: height * GAP_TO_PICTURE_RATIO }}>
      {rows.map(({ key, label, total }, index) => (
        <View key={key} accessible aria-label={`${label}: ${total}`}>
          <View style={styles.labels}>
            <AppText variant="rowTitle" color={heroColors.text} style={styles.typeLabel}>
              {label}
            </AppText>
            <AppText variant="section" color={heroColors.text}>
              {total}
            </AppText>
          </View>
          <Bar
            width={Math.max(BAR_HEIGHT, (width * total) / maxTotal)}
            index={index}
            barCount={rows.length}
            entrance={entrance}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: 2 },
  typeLabel: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: heroColors.track, overflow: "hidden" },
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: heroColors.gold },
});
