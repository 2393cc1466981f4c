import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import type { Branch } from "@/domain/profile";
import { listRanks } from "@/domain/rank";

type Props = { branch: Branch };

export function LimitsNotice({ branch }: Props): ReactNode {
  const { t } = useTranslation();
  const unverifiedCount = listRanks(branch).filter((rank) => !rank.insigniaVerified).length;
  const sentences: string[] = [t("ranks.limits")];
  if (unverifiedCount > 0) {
    sentences.push(t("ranks.unverifiedCount", { count: unverifiedCount }));
  }
  return <Notice severity="info" message={sentences.join(" ")} />;
}
