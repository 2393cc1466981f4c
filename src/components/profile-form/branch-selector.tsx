import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BRANCHES, type Branch } from "@/domain/profile";
import { SegmentedControl } from "../ui";

type Props = { branch: Branch; onChange: (branch: Branch) => void };

export function BranchSelector({ branch, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t("profile.branch")}
      options={BRANCHES}
      value={branch}
      getLabel={(option) => t(`profile.branches.${option}`)}
      onChange={onChange}
    />
  );
}
