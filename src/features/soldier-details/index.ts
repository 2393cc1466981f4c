import type { ReactNode } from "react";
export function SoldierDetailsScreen(): ReactNode {
  return null;
}
