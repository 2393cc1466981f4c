import type { ReactNode } from "react";
export function EntryTypesScreen(): ReactNode {
  return null;
}
