import { create } from "zustand";

const SNACKBAR_TIMEOUT_MS = 5000;

type UndoOffer = {
  itemId: string;
  message: string;
  onUndo: () => void;
  /** Runs when the offer times out. It does not run after an undo or a replacement. */
  onExpire?: () => void;
};

/** An undo offer has its own slot, so that a message never shortens the time to undo. */
type SnackbarState = { undoOffer: UndoOffer | null; message: string | null };

export const useSnackbarStore = create<SnackbarState>(() => ({ undoOffer: null, message: null }));

let undoTimer: ReturnType<typeof setTimeout> | undefined;
let messageTimer: ReturnType<typeof setTimeout> | undefined;

function removeUndoOffer(): UndoOffer | null {
  const { undoOffer } = useSnackbarStore.getState();
  clearTimeout(undoTimer);
  useSnackbarStore.setState({ undoOffer: null });
  return undoOffer;
}

function removeMessage(): void {
  clearTimeout(messageTimer);
  useSnackbarStore.setState({ message: null });
}

export function showMessage(message: string): void {
  removeMessage();
  useSnackbarStore.setState({ message });
  messageTimer = setTimeout(removeMessage, SNACKBAR_TIMEOUT_MS);
}

/** Ends the current offer as its timeout would. Call it before the next deletion is written. */
export function expireUndoOffer(): void {
  removeUndoOffer()?.onExpire?.();
}

export function showUndoOffer(undoOffer: UndoOffer): void {
  removeUndoOffer();
  useSnackbarStore.setState({ undoOffer });
  undoTimer = setTimeout(expireUndoOffer, SNACKBAR_TIMEOUT_MS);
}

export function acceptUndoOffer(): void {
  removeUndoOffer()?.onUndo();
}

/** Removes both snackbars without running a callback. */
export function clearSnackbars(): void {
  removeUndoOffer();
  removeMessage();
}
