import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/use-services";
import { showMessage } from "@/store/snackbar-store";

export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  return () => {
    reminders.openSystemSettings().catch(() => showMessage(t("reminders.systemSettings.failed")));
  };
}
