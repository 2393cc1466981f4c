import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSyncStatus } from "@/components/google/use-sync-status";
import { Badge, Touchable } from "@/components/ui";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { layout } from "@/theme";

export function SyncStatusButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();

  return (
    <Touchable
      aria-label={`${t("app.screens.CalendarSync")}, ${status.label}`}
      onPress={() => navigation.navigate("CalendarSync")}
      style={styles.button}
    >
      <Badge {...status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: layout.minTouchSize, justifyContent: "center" },
});
