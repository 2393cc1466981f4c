import type { ReactNode } from "react";
import { IconTile, ListRow, RadioIndicator, type IconName } from "@/components/ui";

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
};

export function CalendarOption({ icon, title, subtitle, isSelected, onSelect }: Props): ReactNode {
  const tone = isSelected ? "brand" : "neutral";
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={<RadioIndicator isSelected={isSelected} />}
      onPress={onSelect}
    />
  );
}
