import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { IconButton } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import { parseInteger } from "@/domain/validation";
import { createStyleHook, fonts, layout, typography, useTheme } from "@/theme";

type Props = { text: string; onChange: (text: string) => void };

export function DaysStepper({ text, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const days = parseInteger(text, 1, LIMITS.maxEntryDays) ?? 0;

  return (
    <View style={styles.stepper}>
      <IconButton
        isFilled
        icon="remove"
        accessibilityLabel={t("entryForm.days.decrease")}
        isDisabled={days <= 1}
        onPress={() => onChange(String(days - 1))}
      />
      <TextInput
        aria-label={t("entryForm.days.label")}
        inputMode="numeric"
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={colors.textSubtle}
        maxFontSizeMultiplier={1.2}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton
        isFilled
        icon="add"
        accessibilityLabel={t("entryForm.days.increase")}
        isDisabled={days >= LIMITS.maxEntryDays}
        onPress={() => onChange(String(days + 1))}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  input: {
    width: 48,
    height: layout.minTouchSize,
    padding: 0,
    textAlign: "center",
    fontFamily: fonts.extraBold,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
  },
}));
