import { Alert } from "react-native";
import { requestNativeConfirmation } from "./confirmation";

function showConfirmation({ isDestructive = true } = {}) {
  const alert = jest.spyOn(Alert, "alert").mockReturnValue();
  const result = requestNativeConfirmation({
    title: "Delete backup?",
    message: "This can't be undone.",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
    isDestructive,
  });
  const [, , [cancelButton, confirmButton], options] = alert.mock.lastCall;
  return { result, cancelButton, confirmButton, options };
}

describe("requestNativeConfirmation", () => {
  it("resolves with true when the user confirms", async () => {
    const { result, confirmButton } = showConfirmation();

    confirmButton.onPress();

    expect(await result).toBe(true);
  });

  it("resolves with false when the user cancels", async () => {
    const { result, cancelButton } = showConfirmation();

    cancelButton.onPress();

    expect(await result).toBe(false);
  });

  it("resolves with false when Android's back button dismisses the alert", async () => {
    const { result, options } = showConfirmation();

    options.onDismiss();

    expect(await result).toBe(false);
  });

  it.each([
    [true, "destructive"],
    [false, "default"],
  ])("maps isDestructive %s to the button style %s", (isDestructive, style) => {
    const { confirmButton } = showConfirmation({ isDestructive });

    expect(confirmButton).toMatchObject({ text: "Delete", style });
  });
});
