import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import type { Rank } from "@/domain/rank";
import { buildInsigniaLayers, INSIGNIA_HEIGHT, INSIGNIA_WIDTH } from "./insignia-layers";

type Props = { rank: Rank };

export function RankInsignia({ rank }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.insignia}>
      <Svg width={INSIGNIA_WIDTH} height={INSIGNIA_HEIGHT}>
        {buildInsigniaLayers(rank).map((layer, index) => (
          <Path key={index} strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
}

// The drawing extends into the padding of its row, which keeps the row compact.
const styles = StyleSheet.create({ insignia: { marginVertical: -5 } });
