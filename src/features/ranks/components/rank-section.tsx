import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RankRow } from "@/components/ranks/rank-row";
import { Badge, ListCard, Section } from "@/components/ui";
import type { Branch } from "@/domain/profile";
import { listRanks, type Rank } from "@/domain/rank";
import { spacing } from "@/theme";

type Props = { branch: Branch; category: Rank["category"]; userRank: Rank | null };

export const RankSection = memo(function RankSection({
  branch,
  category,
  userRank,
}: Props): ReactNode {
  const { t } = useTranslation();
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
            trailing={
              <View style={styles.badges}>
                {rank === userRank && <Badge tone="gold" label={t("ranks.you")} />}
                <Badge tone="neutral" label={rank.natoCode} />
              </View>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
});

const styles = StyleSheet.create({ badges: { alignItems: "flex-end", gap: spacing.xs } });
