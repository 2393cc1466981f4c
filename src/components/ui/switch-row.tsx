import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createStyleHook, radius } from "@/theme";
import { ListRow } from "./list-row";

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 150;

function SwitchIndicator({ isOn }: Pick<Props, "isOn">): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

/** The whole row is the touch target and the accessible switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.textSubtle,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.textSubtle },
  thumbOn: { backgroundColor: colors.onBrand },
}));
