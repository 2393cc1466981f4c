import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getRankNames, type Rank } from "@/domain/rank";
import { ListRow } from "../ui";
import { RankInsignia } from "./rank-insignia";

type Props = Omit<ComponentProps<typeof ListRow>, "title" | "subtitle" | "leading"> & {
  rank: Rank;
};

export function RankRow({ rank, ...rowProps }: Props): ReactNode {
  const { i18n } = useTranslation();
  const { primaryName, secondaryName } = getRankNames(rank, i18n.language);
  return (
    <ListRow
      leading={<RankInsignia rank={rank} />}
      title={primaryName}
      subtitle={secondaryName}
      {...rowProps}
    />
  );
}
