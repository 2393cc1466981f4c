import type { ReactNode } from "react";
import { Icon } from "./icon";

type Props = { isSelected: boolean };

export function RadioIndicator({ isSelected }: Props): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} tone="brand" />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
}
