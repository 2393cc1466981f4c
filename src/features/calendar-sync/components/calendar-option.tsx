import type { ReactNode } from "react";
import { Icon, IconTile, ListRow, type IconName } from "@/components/ui";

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
      trailing={
        <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} size={24} tone={tone} />
      }
      onPress={onSelect}
    />
  );
}
