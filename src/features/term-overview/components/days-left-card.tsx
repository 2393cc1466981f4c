import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconTile, ListRow } from "@/components/ui";
import type { TermOverview } from "@/domain/term-overview";

type Props = { overview: TermOverview };

export function DaysLeftCard({ overview: { leaveDaysLeft, nonLeaveDaysLeft } }: Props): ReactNode {
  const { t } = useTranslation();
  const subtitle =
    leaveDaysLeft > 0
      ? t("termOverview.leaveDaysLeft", { count: leaveDaysLeft })
      : t("termOverview.noLeaveLeft");

  return (
    <Card>
      <ListRow
        accessible
        leading={<IconTile icon="hourglass" />}
        title={t("termOverview.nonLeaveDaysLeft", { count: nonLeaveDaysLeft })}
        subtitle={subtitle}
      />
    </Card>
  );
}
