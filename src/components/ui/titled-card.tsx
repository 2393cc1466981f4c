import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook, spacing } from "@/theme";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";

type Props = { icon: IconName; title: string; caption?: string; children: ReactNode };

/** A card with a tinted header. */
export function TitledCard({ icon, title, caption, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Icon name={icon} size={18} tone="brand" />
          <AppText role="heading" variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
        </View>
        {caption ? (
          <AppText variant="label" tone="neutral">
            {caption}
          </AppText>
        ) : null}
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    backgroundColor: colors.brandSoft,
  },
  heading: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flexShrink: 1 },
  body: { gap: spacing.sm, padding: spacing.lg },
}));
