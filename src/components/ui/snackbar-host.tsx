import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useAnnouncement } from "@/hooks/use-announcement";
import { acceptUndoOffer, useSnackbarStore } from "@/store/snackbar-store";
import { heroColors, layout, overlayColors, radius, shadows, spacing } from "@/theme";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

type SnackbarProps = { message: string; children?: ReactNode };

function Snackbar({ message, children }: SnackbarProps): ReactNode {
  useAnnouncement(message);
  return (
    <Animated.View entering={FadeInDown.duration(180)} style={styles.snackbar}>
      <AppText variant="control" color={heroColors.text} style={styles.message}>
        {message}
      </AppText>
      {children}
    </Animated.View>
  );
}

/** Every screen has a host, because a single one at the root would lie under iOS's native modals. */
export function SnackbarHost(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { message, undoOffer } = useSnackbarStore();

  if (!isFocused) {
    return null;
  }
  return (
    <>
      {message !== null && <Snackbar message={message} />}
      {undoOffer && (
        <Snackbar message={undoOffer.message}>
          <Touchable onPress={acceptUndoOffer} style={styles.action}>
            <AppText variant="rowTitle" color={heroColors.goldText}>
              {t("common.undo")}
            </AppText>
          </Touchable>
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: layout.inputHeight,
    borderRadius: radius.control,
    backgroundColor: overlayColors.snackbar,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: spacing.lg },
});
