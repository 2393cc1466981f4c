import type { ReactNode } from "react";
import { Image } from "react-native";

type Props = { size: number };

export function Logo({ size }: Props): ReactNode {
  return (
    <Image
      aria-hidden
      source={require("../../../assets/splash-icon.png")}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
