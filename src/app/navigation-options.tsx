import {
  DefaultTheme,
  useNavigation,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { fonts, type Theme } from "@/theme";

function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      accessibilityLabel={t("common.close")}
      onPress={() => navigation.goBack()}
    />
  );
}

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "modal",
  headerLeft: () => <CloseButton />,
};

export function getStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  return {
    headerShadowVisible: false,
    headerTitleAlign: "center",
    headerBackButtonDisplayMode: "minimal",
    // The long-press menu can pop several screens at once, which bypasses `usePreventRemove`.
    headerBackButtonMenuEnabled: false,
    headerTintColor: colors.brand,
    headerTitleStyle: { fontFamily: fonts.extraBold, fontSize: 17, color: colors.text },
  };
}

export function toNavigationTheme({ mode, colors }: Theme): NavigationTheme {
  // The family already has the weight; any other `fontWeight` selects a system font on Android.
  const font = { fontFamily: fonts.bold, fontWeight: "normal" } as const;
  return {
    dark: mode === "dark",
    fonts: { regular: font, medium: font, bold: font, heavy: font },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.brand,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
    },
  };
}
