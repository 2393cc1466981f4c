import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { IsoMonth } from "@/domain/dates";
import { formatDate } from "@/i18n";
import { AppText, IconButton } from "./ui";

type Props = {
  month: IsoMonth;
  /** The target of each arrow. `undefined` disables the arrow. */
  previousMonth: IsoMonth | undefined;
  nextMonth: IsoMonth | undefined;
  onChange: (month: IsoMonth) => void;
};

export function MonthSelector({ month, previousMonth, nextMonth, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t("common.previousMonth")}
        isDisabled={!previousMonth}
        onPress={() => onChange(previousMonth ?? month)}
      />
      <AppText role="heading" variant="section" style={styles.title}>
        {formatDate(t, month, "monthYear")}
      </AppText>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t("common.nextMonth")}
        isDisabled={!nextMonth}
        onPress={() => onChange(nextMonth ?? month)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, textAlign: "center" },
});
