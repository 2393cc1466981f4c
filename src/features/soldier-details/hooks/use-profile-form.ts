import { useTranslation } from "react-i18next";
import type { ProfileInput } from "@/domain/profile";
import {
  createProfileDraftSchema,
  toProfileDraft,
  type ProfileDraft,
} from "@/domain/profile-draft";
import { getTermChange } from "@/domain/term-change";
import { useToday } from "@/hooks/use-clock";
import { useDraftForm, type DraftForm } from "@/hooks/use-draft-form";
import { useServices } from "@/hooks/use-services";
import { useEntries, useProfile } from "@/hooks/use-stored-data";
import { useUpdateProfile } from "@/hooks/use-update-profile";
import { formatTermChange } from "../format-term-change";

export function useProfileForm(): DraftForm<ProfileDraft> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const profile = useProfile();
  const entries = useEntries();
  const today = useToday();
  const updateProfile = useUpdateProfile();
  const schema = createProfileDraftSchema(today);

  async function confirmTermChange(input: ProfileInput): Promise<boolean> {
    const termChange = getTermChange(profile, input, entries);
    if (!termChange) {
      return true;
    }
    return requestConfirmation({
      title: t("soldierDetails.confirmTitle"),
      message: formatTermChange(t, termChange),
      confirmLabel: t("soldierDetails.confirm"),
      cancelLabel: t("common.cancel"),
      isDestructive: false,
    });
  }

  return useDraftForm({
    schema,
    initialDraft: toProfileDraft(profile),
    confirmSave: confirmTermChange,
    saveOutput: updateProfile,
  });
}
