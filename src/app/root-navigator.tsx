import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryFormScreen } from "@/features/entry-form";
import { DisclaimerScreen, TermSetupScreen } from "@/features/setup";
import { useOptionalProfile } from "@/hooks/use-stored-data";
import type { StackRoutes } from "@/navigation/routes";
import { useTheme } from "@/theme";
import { getStackOptions, MODAL_OPTIONS, toNavigationTheme } from "./navigation-options";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const hasProfile = useOptionalProfile() !== null;

  return (
    <NavigationContainer theme={toNavigationTheme(theme)} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={getStackOptions(theme)}>
        {hasProfile ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
            <Stack.Screen
              name="EntryForm"
              component={EntryFormScreen}
              options={({ route }) => ({
                ...MODAL_OPTIONS,
                title: t(`entryForm.titles.${route.params.mode}`),
              })}
            />
          </Stack.Group>
        ) : (
          <Stack.Group screenOptions={{ headerShown: false, title: t("app.name") }}>
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="TermSetup" component={TermSetupScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
