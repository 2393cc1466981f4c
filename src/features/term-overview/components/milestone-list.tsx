import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, IconTile, ListCard, ListRow, Section, type IconName } from "@/components/ui";
import type { IsoDate } from "@/domain/dates";
import type { Milestone } from "@/domain/milestones";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { formatDate, formatDaysUntil, joinDetails } from "@/i18n";
import type { Tone } from "@/theme";

const ICON_TILES = {
  passed: { icon: "checkmark", tone: "brand" },
  next: { icon: "flag", tone: "gold" },
  later: { icon: "flag-outline", tone: "neutral" },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type Props = { milestones: Milestone[]; today: IsoDate };

export function MilestoneList({ milestones, today }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const nextDate = milestones.find(({ date }) => date >= today)?.date;

  function getStatus(date: IsoDate): keyof typeof ICON_TILES {
    if (date < today) {
      return "passed";
    }
    return date === nextDate ? "next" : "later";
  }

  function renderRow({ id, date }: Milestone): ReactNode {
    const status = getStatus(date);
    const title = t(`termOverview.milestones.${id}`);
    const dateText = formatDate(t, date, "dayMonthYear");
    const statusText =
      status === "passed" ? t("termOverview.milestonePassed") : formatDaysUntil(t, date, today);
    return (
      <ListRow
        key={id}
        accessible
        aria-label={`${title}, ${dateText}, ${statusText}`}
        leading={<IconTile {...ICON_TILES[status]} />}
        title={title}
        subtitle={status === "next" && isCompact ? joinDetails([dateText, statusText]) : dateText}
        trailing={status === "next" && !isCompact && <Badge label={statusText} tone="gold" />}
      />
    );
  }

  return (
    <Section title={t("termOverview.milestonesTitle")}>
      <ListCard>{milestones.map(renderRow)}</ListCard>
    </Section>
  );
}
