import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { SystemBars } from "@/components/system-bars";
import { Button, EmptyState, ScrollContent } from "@/components/ui";
import { DEFAULT_BRANCH } from "@/domain/profile";
import { branchColors, ThemeProvider } from "@/theme";
import { useThemeMode } from "./use-preferences";

export type FatalErrorCause = "databaseUnreadable" | "databaseTooNew" | "renderError";

type Props = { cause: FatalErrorCause; onRetry: () => void };

/** Depends on neither the database nor the navigator, since either may be what failed. */
export function FatalErrorScreen({ cause, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const mode = useThemeMode();
  const isTooNew = cause === "databaseTooNew";

  return (
    <ThemeProvider branch={DEFAULT_BRANCH} mode={mode}>
      <SystemBars />
      <SafeAreaView
        onLayout={() => SplashScreen.hide()}
        style={{ flex: 1, backgroundColor: branchColors[DEFAULT_BRANCH][mode].background }}
      >
        <ScrollContent>
          <EmptyState
            icon={isTooNew ? "arrow-up-circle-outline" : "alert-circle-outline"}
            tone={isTooNew ? "gold" : "red"}
            title={t(`app.fatalErrors.${cause}.title`)}
            message={t(`app.fatalErrors.${cause}.message`)}
            action={
              !isTooNew && <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
            }
          />
        </ScrollContent>
      </SafeAreaView>
    </ThemeProvider>
  );
}
