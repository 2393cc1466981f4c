import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { spacing } from "@/theme";

type Props = { title: string; message: string; attribution?: string };

export function Topic({ title, message, attribution }: Props): ReactNode {
  return (
    <View style={styles.topic}>
      <AppText role="heading" variant="rowTitle">
        {title}
      </AppText>
      <AppText tone="neutral">{message}</AppText>
      {attribution ? (
        <AppText selectable variant="secondary" tone="brand">
          {attribution}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ topic: { gap: spacing.xs, paddingVertical: spacing.xs } });
