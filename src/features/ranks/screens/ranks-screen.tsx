import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BranchSelector } from "@/components/profile-form/branch-selector";
import { AppText, Screen, ScrollContent } from "@/components/ui";
import type { Branch } from "@/domain/profile";
import { findRank } from "@/domain/rank";
import { useProfile } from "@/hooks/use-stored-data";
import { layout, spacing } from "@/theme";
import { LimitsNotice } from "../components/limits-notice";
import { RankSection } from "../components/rank-section";

export function RanksScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const [branch, setBranch] = useState(profile.branch);
  // The officers start outside the viewport, so they render after the first paint.
  const deferredBranch = useDeferredValue<Branch | null>(branch, null);
  const userRank = findRank(profile.branch, profile.rank ?? "");

  return (
    <Screen>
      <View style={styles.selector}>
        <BranchSelector branch={branch} onChange={setBranch} />
      </View>
      <ScrollContent>
        <AppText variant="secondary" tone="neutral">
          {t(`ranks.captions.${branch}`)}
        </AppText>
        <RankSection branch={branch} category="enlisted" userRank={userRank} />
        <RankSection branch={branch} category="nco" userRank={userRank} />
        {deferredBranch && (
          <>
            <RankSection branch={deferredBranch} category="officer" userRank={userRank} />
            <LimitsNotice branch={deferredBranch} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: {
    paddingHorizontal: layout.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
