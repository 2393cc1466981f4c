import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui";
import { CalendarScreen } from "@/features/calendar";
import { HomeScreen } from "@/features/home";
import { LogScreen } from "@/features/log";
import { MoreScreen } from "@/features/more";
import { StatsScreen } from "@/features/stats";
import type { TabRoutes } from "@/navigation/routes";
import { createStyleHook, radius, shadows, spacing, typography, useTheme } from "@/theme";
import { usePreloadedTabs } from "./use-preloaded-tabs";

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Home: "home",
  Log: "reader",
  Calendar: "calendar",
  Stats: "stats-chart",
  More: "grid",
} as const satisfies Record<keyof TabRoutes, IconName>;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const preloadedTabs = usePreloadedTabs();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.includes(route.name),
        title: t(`app.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`app.tabs.${route.name}`),
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.textSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused, color }) => {
          const icon = TAB_ICONS[route.name];
          return <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />;
        },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tabBar: {
    paddingTop: spacing.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.tabBar,
  },
  // The negative margin cancels the padding of the tab, which would truncate the Greek labels.
  label: { ...typography.tab, maxWidth: "125%", marginHorizontal: -6 },
}));
