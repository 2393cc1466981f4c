import type { ReactNode } from "react";
import { create } from "zustand";
import { AppText, Button, Dialog, FieldRow } from "@/components/ui";
import type { ConfirmationRequest } from "@/services/confirmation";

type PendingConfirmation = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Replaces the native alert, which does nothing in a browser. Requires a `ConfirmationHost`. */
export function requestDialogConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...request, resolve } }),
  );
}

export function ConfirmationHost(): ReactNode {
  const { pending } = useConfirmationStore();

  function closeDialog(isConfirmed: boolean): void {
    useConfirmationStore.setState({ pending: null });
    pending?.resolve(isConfirmed);
  }

  if (!pending) {
    return null;
  }
  return (
    <Dialog title={pending.title} onDismiss={() => closeDialog(false)}>
      <AppText tone="neutral">{pending.message}</AppText>
      <FieldRow>
        <Button
          variant="secondary"
          label={pending.cancelLabel}
          onPress={() => closeDialog(false)}
        />
        <Button
          variant={pending.isDestructive ? "danger" : "primary"}
          label={pending.confirmLabel}
          onPress={() => closeDialog(true)}
        />
      </FieldRow>
    </Dialog>
  );
}
