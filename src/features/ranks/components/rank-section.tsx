import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RankRow } from "@/components/ranks/rank-row";
import { Badge, ListCard, Section } from "@/components/ui";
import type { Branch } from "@/domain/profile";
import { listRanks, type Rank } from "@/domain/rank";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";

type Props = { branch: Branch; category: Rank["category"]; userRank: Rank | null };

export const RankSection = memo(function RankSection({
  branch,
  category,
  userRank,
}: Props): ReactNode {
  const { t } = useTranslation();
  // In a compact layout, a badge for `natoCode` would split the longest Greek names mid-word.
  const isCompact = useIsCompactLayout();
  const ranks = listRanks(branch).filter((rank) => rank.category === category);

  return (
    <Section title={t(`ranks.categories.${category}`)}>
      <ListCard>
        {ranks.map((rank) => (
          <RankRow
            key={rank.grade}
            accessible
            role="listitem"
            rank={rank}
            detail={isCompact ? rank.natoCode : undefined}
            trailing={
              <>
                {rank === userRank && <Badge tone="gold" label={t("ranks.you")} />}
                {!isCompact && <Badge tone="neutral" label={rank.natoCode} />}
              </>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
});
