import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GoogleErrorCode } from "@/services/google/google-error";
import { Notice } from "../ui";

type Props = {
  code: GoogleErrorCode;
  /** Replaces the generic advice with the consequence for this screen. */
  message?: string;
};

const MESSAGE_KEYS = {
  notGranted: "notGranted",
  forbidden: "notGranted",
  offline: "offline",
  timeout: "timeout",
  rateLimited: "unavailable",
  serverError: "unavailable",
  storageFull: "storageFull",
  notFound: "notFound",
  gone: "notFound",
  conflict: "unexpected",
  unexpected: "unexpected",
} as const satisfies Record<GoogleErrorCode, string>;

export function GoogleErrorNotice({ code, message }: Props): ReactNode {
  const { t } = useTranslation();
  const key = MESSAGE_KEYS[code];
  const text = {
    title: t(`google.errors.${key}.title`),
    message: message ?? t(`google.errors.${key}.message`),
  };
  return code === "offline" ? (
    <Notice severity="warning" icon="cloud-offline" {...text} />
  ) : (
    <Notice severity="error" {...text} />
  );
}
