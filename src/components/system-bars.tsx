import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTheme } from "@/theme";

/** Matches the status bar and Android's navigation buttons to the enclosing theme. */
export function SystemBars(): ReactNode {
  const { mode } = useTheme();
  const contentStyle = mode === "dark" ? "light" : "dark";
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
