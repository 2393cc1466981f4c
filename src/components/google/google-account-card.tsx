import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { useServices } from "@/hooks/use-services";
import { showMessage } from "@/store/snackbar-store";
import { Card, IconButton, IconTile, ListRow } from "../ui";

type Props = { email: string; onSignOut: () => Promise<void> };

export function GoogleAccountCard({ email, onSignOut }: Props): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const isCompact = useIsCompactLayout();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("google.signOut.title"),
      message: t("google.signOut.message"),
      confirmLabel: t("google.signOut.label"),
      cancelLabel: t("common.cancel"),
      isDestructive: false,
    });
    if (isConfirmed) {
      await onSignOut().catch(() => showMessage(t("google.signOut.failed")));
    }
  }

  return (
    <Card>
      <ListRow
        leading={!isCompact && <IconTile icon="logo-google" />}
        title={t("google.account")}
        subtitle={email}
        trailing={
          <IconButton
            icon="log-out-outline"
            accessibilityLabel={t("google.signOut.label")}
            onPress={confirmSignOut}
          />
        }
      />
    </Card>
  );
}
