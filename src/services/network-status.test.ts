import { DeviceEventEmitter, NativeModules } from "react-native";
import { mockFetch } from "@tests/support/mock-fetch";
import { createNativeNetworkStatus } from "./network-status";

// Only the native module is replaced, so that NetInfo's own reachability check is under test.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });

function emitNetworkState(type, isConnected) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type, isConnected });
}

describe("createNativeNetworkStatus", () => {
  it("sends no request when the phone connects", () => {
    const requests = mockFetch();
    createNativeNetworkStatus();

    emitNetworkState("cellular", true);

    expect(requests).toEqual([]);
  });

  it.each([
    ["cellular", true, true],
    ["none", false, false],
    ["unknown", null, true],
  ])("maps the type %s with isConnected %s to isOnline %s", (type, isConnected, expected) => {
    const networkStatus = createNativeNetworkStatus();

    emitNetworkState(type, isConnected);

    expect(networkStatus.isOnline()).toBe(expected);
  });

  it("notifies only when isOnline changes", () => {
    const networkStatus = createNativeNetworkStatus();
    const values = [];
    networkStatus.subscribe(() => values.push(networkStatus.isOnline()));

    emitNetworkState("none", false);
    emitNetworkState("cellular", true);
    emitNetworkState("wifi", true);

    expect(values).toEqual([false, true]);
  });

  it("stops notifying a listener that unsubscribed", () => {
    const onChange = jest.fn();
    const unsubscribe = createNativeNetworkStatus().subscribe(onChange);

    unsubscribe();
    emitNetworkState("none", false);

    expect(onChange).not.toHaveBeenCalled();
  });
});
