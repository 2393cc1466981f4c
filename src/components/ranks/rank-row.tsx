import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getRankNames, type Rank } from "@/domain/rank";
import { joinDetails } from "@/i18n";
import { ListRow } from "../ui";
import { RankInsignia } from "./rank-insignia";

type Props = Omit<ComponentProps<typeof ListRow>, "title" | "subtitle" | "leading"> & {
  rank: Rank;
  /** Follows the secondary name in the subtitle. */
  detail?: string;
};

export function RankRow({ rank, detail, ...rowProps }: Props): ReactNode {
  const { i18n } = useTranslation();
  const { primaryName, secondaryName } = getRankNames(rank, i18n.language);
  return (
    <ListRow
      leading={<RankInsignia rank={rank} />}
      title={primaryName}
      subtitle={joinDetails([secondaryName, detail])}
      {...rowProps}
    />
  );
}
