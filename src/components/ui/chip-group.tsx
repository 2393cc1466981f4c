import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { accessibilityLabel: string; children: ReactNode };

export function ChipGroup({ accessibilityLabel, children }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
