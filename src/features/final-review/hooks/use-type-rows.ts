import { useTranslation } from "react-i18next";
import type { TypeTotal } from "@/domain/stats";
import { useTypeLabelFormatter } from "./use-type-label-formatter";

type TypeRow = { key: string; label: string; total: number };

const MAX_ROW_COUNT = 5;

/** Labels `typeTotals`. If they exceed `MAX_ROW_COUNT`, the last row sums the smallest ones. */
export function useTypeRows(typeTotals: TypeTotal[]): TypeRow[] {
  const { t } = useTranslation();
  const formatLabel = useTypeLabelFormatter();
  const rows = typeTotals.map(({ typeId, total }) => ({
    key: typeId,
    label: formatLabel(typeId),
    total,
  }));
  if (rows.length <= MAX_ROW_COUNT) {
    return rows;
  }

  const remainderRow = { key: "remainder", label: t("finalReview.otherTypes"), total: 0 };
  for (const row of rows.slice(MAX_ROW_COUNT - 1)) {
    remainderRow.total += row.total;
  }
  return [...rows.slice(0, MAX_ROW_COUNT - 1), remainderRow];
}
