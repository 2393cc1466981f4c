import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme, type Tone } from "@/theme";
import { Icon, type IconName } from "./icon";

type Props = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = "brand" }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
});
