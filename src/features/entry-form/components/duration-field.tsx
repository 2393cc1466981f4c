import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppTextInput, FormField } from "@/components/ui";
import { spacing } from "@/theme";
import type { EntryForm } from "../hooks/use-entry-form";

type Props = { form: EntryForm };

const DURATION_PARTS = ["hours", "minutes"] as const;

export function DurationField({ form: { draft, getError, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation();
  const error = getError("duration");

  return (
    <FormField label={t("entryForm.duration.label")} error={error}>
      <View style={styles.row}>
        {DURATION_PARTS.map((part) => (
          <View key={part} style={styles.part}>
            <AppTextInput
              accessibilityLabel={t(`entryForm.duration.${part}.label`)}
              unit={t(`entryForm.duration.${part}.unit`)}
              inputMode="numeric"
              placeholder="–"
              value={draft.duration[part]}
              isInvalid={Boolean(error)}
              onChangeText={(text) =>
                updateDraft({ duration: { ...draft.duration, [part]: text } })
              }
            />
          </View>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  part: { flex: 1 },
});
