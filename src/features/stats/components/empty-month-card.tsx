import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, EmptyState } from "@/components/ui";
import { getLaterDate, type IsoDate, type IsoMonth } from "@/domain/dates";
import { getDefaultDateOfMonth } from "@/domain/default-date";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { spacing } from "@/theme";

type Props = { month: IsoMonth; today: IsoDate; enlistDate: IsoDate };

export function EmptyMonthCard({ month, today, enlistDate }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openEntryForm(): void {
    const date = getLaterDate(getDefaultDateOfMonth(month, today), enlistDate);
    navigation.navigate("EntryForm", { mode: "create", date });
  }

  return (
    <Card style={styles.card}>
      <EmptyState
        icon="stats-chart-outline"
        title={t("stats.emptyMonth.title")}
        message={t("stats.emptyMonth.message")}
        action={<Button size="small" icon="add" label={t("entry.add")} onPress={openEntryForm} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.lg } });
