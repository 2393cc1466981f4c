import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const SETTLE_DURATION_MS = 20;

/** Advances the fake timers. The default duration lets pending writes and renders finish. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React renders when `act` exits, and those renders can schedule further work.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Presses the last match, which is the one in the topmost dialog. */
export async function pressElement(role, name) {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressElement("button", name);
}

/** Presses twice in one `act`, so that no render can disable the button between the presses. */
export async function doubleTapButton(name) {
  const button = screen.getByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export function selectOption(name) {
  return pressElement("radio", name);
}

export function toggleSwitch(name) {
  return pressElement("switch", name);
}

export function openTab(name) {
  // A tab has the role `button` on iOS and `tab` on Android.
  return pressElement(/^(button|tab)$/, name);
}

export async function fillInput(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the date or time field with `label` and picks `value`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label},`));
  await fillInput("Picker value", value);
}

/** Returns the spoken value of Home's ring, such as "270 days left, 0% served". */
export function getCountdownLabel() {
  return screen.getByRole("progressbar").props["aria-label"];
}

export async function swipeRowLeft(itemLabel, distance = 100) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${itemLabel}`), [{ translationX: -distance }]),
  );
  await advanceTime();
}

export async function deleteRow(itemLabel) {
  await swipeRowLeft(itemLabel);
  await pressButton(`Delete ${itemLabel}`);
}

export async function setOnline({ networkStatus }, isOnline) {
  await act(async () => networkStatus.setOnline(isOnline));
  await advanceTime();
}

/** Leaves the screen that shows `text`, through the native event that dispatches a preventable pop. */
export async function navigateBackFrom(text) {
  fireEvent(screen.getByText(text), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}
