import { useTranslation } from "react-i18next";
import { getEntryType } from "@/domain/entry-type";
import { useEntryTypes } from "@/hooks/use-stored-data";
import { formatTypeLabel } from "@/i18n";

export function useTypeLabelFormatter(): (typeId: string) => string {
  const { t } = useTranslation();
  const entryTypes = useEntryTypes();
  return (typeId) => formatTypeLabel(t, getEntryType(entryTypes, typeId));
}
