import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "@/theme";
import { Card } from "./card";

type Props = { children: ReactNode };

/** A card that draws a divider between its rows. */
export function ListCard({ children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
