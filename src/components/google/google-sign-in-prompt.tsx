import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GoogleAccess } from "@/hooks/use-google-access";
import { useIsOnline } from "@/hooks/use-is-online";
import { EmptyState, type IconName } from "../ui";
import { GoogleErrorNotice } from "./google-error-notice";
import { GoogleSignInButton } from "./google-sign-in-button";

type Props = {
  access: GoogleAccess;
  icon: IconName;
  title: string;
  message: string;
  notGrantedMessage: string;
};

/** The signed-out, not-set-up, refused and offline states of a screen that needs Google. */
export function GoogleSignInPrompt({
  access,
  icon,
  title,
  message,
  notGrantedMessage,
}: Props): ReactNode {
  const { t } = useTranslation();
  const errorCode = useIsOnline() ? access.signInErrorCode : "offline";

  if (!access.isConfigured) {
    return (
      <EmptyState
        icon={icon}
        tone="neutral"
        title={t("google.notConfigured.title")}
        message={t("google.notConfigured.message")}
      />
    );
  }
  return (
    <>
      {errorCode && (
        <GoogleErrorNotice
          code={errorCode}
          message={errorCode === "notGranted" ? notGrantedMessage : undefined}
        />
      )}
      <EmptyState
        icon={icon}
        title={title}
        message={message}
        action={<GoogleSignInButton access={access} />}
      />
    </>
  );
}
