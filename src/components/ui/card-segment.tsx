import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook, radius } from "@/theme";

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a card, for virtualized lists, in which rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  segment: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
