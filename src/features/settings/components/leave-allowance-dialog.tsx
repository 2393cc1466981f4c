import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  AppText,
  Dialog,
  DialogActions,
  SaveButton,
  SaveFailureNotice,
  TextField,
} from "@/components/ui";
import type { Profile } from "@/domain/profile";
import { leaveAllowanceFieldSchema } from "@/domain/profile-draft";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useUpdateProfile } from "@/hooks/use-update-profile";

type Props = { profile: Profile; onClose: () => void };

export function LeaveAllowanceDialog({ profile, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useDraftForm({
    schema: z.object({ leaveAllowanceDays: leaveAllowanceFieldSchema }),
    initialDraft: { leaveAllowanceDays: String(profile.leaveAllowanceDays) },
    async saveOutput({ leaveAllowanceDays }) {
      await updateProfile({ ...profile, leaveAllowanceDays });
      onClose();
    },
  });

  return (
    <Dialog title={t("profile.leaveAllowance")} onDismiss={onClose}>
      <AppText tone="neutral">{t("settings.leaveAllowance.hint")}</AppText>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t("settings.leaveAllowance.label")}
        unit={t("common.daysUnit")}
        value={form.draft.leaveAllowanceDays}
        error={form.getError("leaveAllowanceDays")}
        onChangeText={(leaveAllowanceDays) => form.updateDraft({ leaveAllowanceDays })}
        onSubmitEditing={form.submitDraft}
      />
      <SaveFailureNotice form={form} />
      <DialogActions onCancel={onClose} confirmButton={<SaveButton form={form} />} />
    </Dialog>
  );
}
