import { Linking } from "react-native";

/** Returns the query parameters of the link that opened the app. */
export async function getLinkParameters(): Promise<URLSearchParams> {
  const url = await Linking.getInitialURL();
  return url ? new URL(url).searchParams : new URLSearchParams();
}
