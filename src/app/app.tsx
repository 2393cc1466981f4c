import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "@/hooks/use-services";
import type { AppServices } from "@/services/app-services";
import { AppThemeProvider } from "./app-theme-provider";
import { ErrorBoundary } from "./error-boundary";
import { FatalErrorScreen } from "./fatal-error-screen";
import { RootNavigator } from "./root-navigator";
import { useAppliedPreferences } from "./use-preferences";
import { useStartup } from "./use-startup";

type Props = {
  services: AppServices;
  /** Rendered inside the providers, above the screens. */
  children?: ReactNode;
};

// `RootNavigator` or `FatalErrorScreen` hides the splash screen once it has content.
void SplashScreen.preventAutoHideAsync();

function AppContent({ services, children }: Props): ReactNode {
  const { state, retryStartup } = useStartup(services);
  useAppliedPreferences(services);

  if (state.status === "loading") {
    return null;
  }
  if (state.status === "failed") {
    return <FatalErrorScreen cause={state.cause} onRetry={retryStartup} />;
  }
  return (
    <ServicesContext value={state.services}>
      <QueryClientProvider client={state.queryClient}>
        <AppThemeProvider>
          <RootNavigator />
          {children}
        </AppThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App(props: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary>
            <AppContent {...props} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
