import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import type { Branch } from "@/domain/profile";
import { listRanks, type Rank } from "@/domain/rank";
import { createStyleHook, spacing } from "@/theme";
import { RankRow } from "../ranks/rank-row";
import { Button, Dialog, RadioIndicator } from "../ui";

type Props = {
  branch: Branch;
  selectedRank: Rank | null;
  onSelect: (rank: Rank) => void;
  onDismiss: () => void;
};

// The list scrolls on its own, so that the title and Cancel stay visible.
const MAX_LIST_HEIGHT_RATIO = 0.56;

export function RankPicker({ branch, selectedRank, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <Dialog
      title={t("profile.rankPickerTitle", { branch: t(`profile.branches.${branch}`) })}
      onDismiss={onDismiss}
    >
      <ScrollView
        nestedScrollEnabled
        role="radiogroup"
        style={[styles.list, { maxHeight: height * MAX_LIST_HEIGHT_RATIO }]}
      >
        {listRanks(branch).map((rank) => (
          <RankRow
            key={rank.grade}
            role="radio"
            aria-checked={rank === selectedRank}
            rank={rank}
            trailing={<RadioIndicator isSelected={rank === selectedRank} />}
            onPress={() => onSelect(rank)}
          />
        ))}
      </ScrollView>
      <Button variant="secondary" label={t("common.cancel")} onPress={onDismiss} />
    </Dialog>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: {
    marginHorizontal: -spacing.xl,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
