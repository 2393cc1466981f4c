import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { IconButton } from "@/components/ui";
import { useAppNavigation } from "@/navigation/use-app-navigation";

/**
 * Shows a Save button in the header while the keyboard covers the one in the footer. The return key
 * of a multiline input does not dismiss the keyboard.
 */
export function useHeaderSaveButton(submitDraft: () => Promise<void>): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const handlePress = useEffectEvent(() => {
    // Uncovers the footer, which reports a failed save.
    Keyboard.dismiss();
    void submitDraft();
  });

  useEffect(() => {
    if (!isKeyboardVisible) {
      return;
    }
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="checkmark"
          accessibilityLabel={t("notes.save")}
          onPress={() => handlePress()}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [isKeyboardVisible, navigation, t]);
}
