import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListCard, ListRow } from "./ui";

const STATEMENTS = [
  { id: "unofficial", icon: "information-circle", tone: "gold" },
  { id: "sources", icon: "library", tone: "brand" },
  { id: "privacy", icon: "lock-closed", tone: "brand" },
] as const;

export function DisclaimerCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {STATEMENTS.map(({ id, icon, tone }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`app.disclaimer.${id}.title`)}
          subtitle={t(`app.disclaimer.${id}.message`)}
        />
      ))}
    </ListCard>
  );
}
