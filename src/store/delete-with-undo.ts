import { Keyboard } from "react-native";
import { i18n } from "@/i18n";
import { playHapticFeedback } from "@/lib/haptics";
import { expireUndoOffer, showMessage, showUndoOffer, useSnackbarStore } from "./snackbar-store";

type Deletion = {
  itemId: string;
  /** The text beside the Undo button. */
  message: string;
  deleteItem: () => Promise<void>;
  restoreItem: () => Promise<void>;
  /** Runs when the deletion can no longer be undone. */
  finalizeDeletion?: () => Promise<void>;
};

/** Reports a failure in a snackbar and resolves with whether the deletion succeeded. */
export async function deleteWithUndo(deletion: Deletion): Promise<boolean> {
  // The keyboard of a search field would cover the snackbar.
  Keyboard.dismiss();
  // A repeated call, as from a double tap, must not expire the offer of the call that it repeats.
  if (useSnackbarStore.getState().undoOffer?.itemId !== deletion.itemId) {
    expireUndoOffer();
  }
  try {
    await deletion.deleteItem();
  } catch {
    showMessage(i18n.t("common.deleteFailed"));
    return false;
  }

  playHapticFeedback();
  showUndoOffer({
    itemId: deletion.itemId,
    message: deletion.message,
    onUndo() {
      playHapticFeedback();
      deletion.restoreItem().catch(() => showMessage(i18n.t("common.undoFailed")));
    },
    onExpire() {
      // After a failure the item stays hidden, and the next deletion or start-up finalizes it.
      deletion.finalizeDeletion?.().catch(() => undefined);
    },
  });
  return true;
}
