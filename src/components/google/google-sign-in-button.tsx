import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useIsOnline } from "@/hooks/use-is-online";
import { Button } from "../ui";

type Props = { access: GoogleAccess; onSignedIn?: () => void };

export function GoogleSignInButton({ access, onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      icon="logo-google"
      label={t("google.signIn")}
      isBusy={access.isSigningIn}
      isDisabled={!isOnline}
      onPress={() => access.signIn(onSignedIn)}
    />
  );
}
