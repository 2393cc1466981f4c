import NetInfo from "@react-native-community/netinfo";

export type NetworkStatus = {
  isOnline(): boolean;
  /** Returns the function that unsubscribes `onChange`. */
  subscribe(onChange: () => void): () => void;
};

export function createNativeNetworkStatus(): NetworkStatus {
  // NetInfo's reachability check polls a Google URL. No request may be sent before sign-in.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => {
        isOnline = isConnected !== false;
        onChange();
      }),
  };
}
