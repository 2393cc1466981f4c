import type { ReactNode } from "react";
import { IconTile, ListRow, type IconName } from "@/components/ui";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import type { Tone } from "@/theme";

type Props = {
  route: "Notes" | "Ranks" | "Backup" | "CalendarSync" | "Settings" | "About";
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle: string;
};

export function MenuRow({ route, icon, iconTone, title, subtitle }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={iconTone} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(route)}
    />
  );
}
