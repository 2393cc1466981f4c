import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KIND_ICONS } from "@/components/kind-icons";
import { IconTile, ListRow } from "@/components/ui";
import { useProfile } from "@/hooks/use-stored-data";
import { LeaveAllowanceDialog } from "./leave-allowance-dialog";

export function LeaveAllowanceRow(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={KIND_ICONS.leave} />}
        title={t("profile.leaveAllowance")}
        subtitle={t("common.dayCount", { count: profile.leaveAllowanceDays })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LeaveAllowanceDialog profile={profile} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
