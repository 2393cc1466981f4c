import type { ReactNode } from "react";
export function FinalReviewScreen(): ReactNode {
  return null;
}
