import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AboutScreen } from "@/features/about";
import { BackupScreen } from "@/features/backup";
import { AutoSync, CalendarSyncScreen } from "@/features/calendar-sync";
import { EntryFormScreen } from "@/features/entry-form";
import { EntryTypesScreen } from "@/features/entry-types";
import { FinalReviewScreen } from "@/features/final-review";
import { NoteFormScreen, NotesScreen } from "@/features/notes";
import { RanksScreen } from "@/features/ranks";
import { ReminderScheduler, RemindersScreen } from "@/features/reminders";
import { SettingsScreen } from "@/features/settings";
import { DisclaimerScreen, TermSetupScreen } from "@/features/setup";
import { SoldierDetailsScreen } from "@/features/soldier-details";
import { TermOverviewScreen } from "@/features/term-overview";
import { useOptionalProfile } from "@/hooks/use-stored-data";
import type { StackRoutes } from "@/navigation/routes";
import { useTheme } from "@/theme";
import { getStackOptions, MODAL_OPTIONS, toNavigationTheme } from "./navigation-options";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackRoutes>();

const PUSHED_SCREENS = [
  { name: "Notes", component: NotesScreen },
  { name: "SoldierDetails", component: SoldierDetailsScreen },
  { name: "Ranks", component: RanksScreen },
  { name: "Settings", component: SettingsScreen },
  { name: "EntryTypes", component: EntryTypesScreen },
  { name: "Reminders", component: RemindersScreen },
  { name: "About", component: AboutScreen },
  { name: "CalendarSync", component: CalendarSyncScreen },
  { name: "TermOverview", component: TermOverviewScreen },
] as const;

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const hasProfile = useOptionalProfile() !== null;

  const setupScreens = (
    <Stack.Group screenOptions={{ headerShown: false, title: t("app.name") }}>
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="TermSetup" component={TermSetupScreen} />
    </Stack.Group>
  );

  const recordScreens = (
    <Stack.Group>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: t("app.name") }}
      />
      <Stack.Screen
        name="EntryForm"
        component={EntryFormScreen}
        options={({ route }) => ({
          ...MODAL_OPTIONS,
          title: t(`entryForm.titles.${route.params.mode}`),
        })}
      />
      <Stack.Screen
        name="NoteForm"
        component={NoteFormScreen}
        options={{ ...MODAL_OPTIONS, title: t("app.screens.NoteForm") }}
      />
      <Stack.Screen
        name="FinalReview"
        component={FinalReviewScreen}
        options={{
          presentation: "fullScreenModal",
          animation: "fade",
          headerShown: false,
          title: t("app.screens.FinalReview"),
        }}
      />
      {PUSHED_SCREENS.map(({ name, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`app.screens.${name}`) }}
        />
      ))}
    </Stack.Group>
  );

  return (
    <NavigationContainer theme={toNavigationTheme(theme)} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={getStackOptions(theme)}>
        {hasProfile ? recordScreens : setupScreens}
        {/* The key closes Backup when a restore at first run creates the profile. */}
        <Stack.Screen
          name="Backup"
          navigationKey={hasProfile ? "record" : "setup"}
          component={BackupScreen}
          options={{ title: t("app.screens.Backup") }}
        />
      </Stack.Navigator>
      {hasProfile && <AutoSync />}
      {hasProfile && <ReminderScheduler />}
    </NavigationContainer>
  );
}
