import { Alert } from "react-native";

export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
};

/** Shows the native alert and resolves with whether the user confirmed. */
export function requestNativeConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: request.confirmLabel,
          style: request.isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
