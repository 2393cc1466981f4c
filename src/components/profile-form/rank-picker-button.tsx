import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { ProfileDraft } from "@/domain/profile-draft";
import { findRank, getRankNames, type Rank } from "@/domain/rank";
import type { DraftForm } from "@/hooks/use-draft-form";
import { IconButton } from "../ui";
import { RankPicker } from "./rank-picker";

type Props = { form: DraftForm<ProfileDraft> };

export function RankPickerButton({ form: { draft, updateDraft } }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectRank(rank: Rank): void {
    setIsOpen(false);
    updateDraft({ rank: getRankNames(rank, i18n.language).primaryName });
  }

  return (
    <>
      <IconButton
        icon="chevron-down"
        accessibilityLabel={t("profile.pickRank")}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <RankPicker
          branch={draft.branch}
          selectedRank={findRank(draft.branch, draft.rank)}
          onSelect={selectRank}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
