import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyleHook, layout, spacing } from "@/theme";
import { SnackbarHost } from "./snackbar-host";

type Props = {
  /** Set on a screen that has no native header to cover the status bar. */
  hasTopInset?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: background, safe area, maximum width and snackbars. */
export function Screen({
  hasTopInset = false,
  footer,
  floatingButton,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.screen,
        hasTopInset && { paddingTop: insets.top },
        !hasTabBar && { paddingBottom: insets.bottom },
      ]}
    >
      <View style={[styles.column, styles.content]}>
        {children}
        <View style={styles.overlay}>
          {floatingButton}
          <SnackbarHost />
        </View>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.column, styles.footer]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { width: "100%", maxWidth: layout.maxContentWidth },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  overlay: {
    position: "absolute",
    left: layout.screenMargin,
    right: layout.screenMargin,
    bottom: spacing.md,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
}));
