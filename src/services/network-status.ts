import NetInfo from "@react-native-community/netinfo";

export type NetworkStatus = {
  isOnline(): boolean;
  /** Returns the function that unsubscribes `onChange`. */
  subscribe(onChange: () => void): () => void;
};

export function createNativeNetworkStatus(): NetworkStatus {
  // NetInfo's reachability check polls a Google URL. No request may be sent before sign-in.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let isOnline = true;

  // NetInfo also reports the current state, and changes of network type and signal strength.
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach((listener) => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
