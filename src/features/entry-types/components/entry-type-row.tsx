import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KIND_ICONS } from "@/components/kind-icons";
import { IconTile, ListRow } from "@/components/ui";
import type { EntryType } from "@/domain/entry-type";
import { formatTypeLabel, joinDetails } from "@/i18n";

type Props = { entryType: EntryType; entryCount: number; onPress: () => void };

export function EntryTypeRow({ entryType, entryCount, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const allowanceKey = entryType.isDeductedFromAllowance ? "deducted" : "notDeducted";
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[entryType.kind]} tone={entryType.color} />}
      title={formatTypeLabel(t, entryType)}
      subtitle={joinDetails([
        t("entryTypes.entryCount", { count: entryCount }),
        entryType.kind === "leave" ? t(`entryTypes.allowance.${allowanceKey}`) : null,
      ])}
      onPress={onPress}
    />
  );
}
