import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";
import { FieldError } from "./field-error";

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

export function FormField({ label, hint, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label" tone="neutral">
        {label}
      </AppText>
      {children}
      {hint ? (
        <AppText variant="secondary" tone="neutral">
          {hint}
        </AppText>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
