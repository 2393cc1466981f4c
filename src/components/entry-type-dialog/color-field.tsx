import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ENTRY_TYPE_COLORS, type EntryTypeColor } from "@/domain/entry-type";
import { layout, radius, spacing, useTheme } from "@/theme";
import { FormField, Icon, Touchable } from "../ui";

type Props = { value: EntryTypeColor; onChange: (color: EntryTypeColor) => void };

export function ColorField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <FormField label={t("entryTypes.color")}>
      <View role="radiogroup" aria-label={t("entryTypes.color")} style={styles.group}>
        {ENTRY_TYPE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`entryTypes.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.touchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: tones[color].foreground }]}>
              {color === value && <Icon name="checkmark" size={22} color={colors.onBrand} />}
            </View>
          </Touchable>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  touchTarget: { width: layout.minTouchSize, height: layout.minTouchSize, padding: spacing.xs },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
