import type { ReactNode } from "react";
export function RanksScreen(): ReactNode {
  return null;
}
