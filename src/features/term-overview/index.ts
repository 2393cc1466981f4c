import type { ReactNode } from "react";
export function TermOverviewScreen(): ReactNode {
  return null;
}
