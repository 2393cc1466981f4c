import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LegendItem } from "@/components/legend-item";
import { Icon } from "@/components/ui";
import { formatDuration } from "@/i18n";

type Props = { dutyMinutes: number };

/** Renders nothing for 0: durations are optional, so 0 does not mean that no time was served. */
export function DutyHours({ dutyMinutes }: Props): ReactNode {
  const { t } = useTranslation();
  if (dutyMinutes === 0) {
    return null;
  }
  return (
    <LegendItem
      marker={<Icon name="time-outline" size={14} />}
      label={t("stats.duties.hours", { duration: formatDuration(t, dutyMinutes) })}
    />
  );
}
