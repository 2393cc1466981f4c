import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/theme";

type Props = { style?: StyleProp<ViewStyle> };

export function Spinner({ style }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t("common.busy")} color={colors.brand} style={style} />;
}
