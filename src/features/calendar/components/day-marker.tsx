import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui";
import type { EntryKind } from "@/domain/entry";
import { KIND_COLORS } from "@/domain/entry-type";
import { createStyleHook, radius, type Tone } from "@/theme";

export const MARKER_ICONS = {
  holiday: { icon: "star", tone: "gold" },
  endDate: { icon: "flag", tone: "brand" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type Props = { name: EntryKind | keyof typeof MARKER_ICONS };

export function DayMarker({ name }: Props): ReactNode {
  const styles = useStyles();
  if (name === "holiday" || name === "endDate") {
    const { icon, tone } = MARKER_ICONS[name];
    return <Icon name={icon} tone={tone} size={11} />;
  }
  return <View style={styles[name]} />;
}

// Each kind has its own shape, so that colour is not the only signal.
const useStyles = createStyleHook(({ tones }) => ({
  duty: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: tones[KIND_COLORS.duty].foreground,
  },
  leave: {
    width: 9,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: tones[KIND_COLORS.leave].foreground,
  },
  penalty: {
    width: 5.5,
    height: 5.5,
    transform: [{ rotate: "45deg" }],
    backgroundColor: tones[KIND_COLORS.penalty].foreground,
  },
}));
