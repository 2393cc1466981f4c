import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import { useTheme, type Tone } from "@/theme";

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** A decorative icon. The control or text beside it provides the accessible name. */
export function Icon({ name, size = 20, tone = "neutral", color }: Props): ReactNode {
  const { tones } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? tones[tone].foreground} aria-hidden />;
}
