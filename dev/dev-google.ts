import AsyncStorage from "@react-native-async-storage/async-storage";
import { parseGoogleErrorCode } from "@/services/google/google-error";
import {
  createFakeGoogleServices,
  createFakeGoogleState,
  type FakeGoogleServices,
  type FakeGoogleState,
} from "./fakes/google";
import { createFakeNetwork } from "./fakes/network";

const STORAGE_KEY = "fakeGoogle";
const DEFAULT_LATENCY_MS = 30;

/**
 * Creates the Google fakes as the link `parameters` configure them. Their state is stored after
 * each request, so that a reload finds the same account, calendars and backups.
 */
export async function createDevGoogleServices(
  parameters: URLSearchParams,
): Promise<FakeGoogleServices> {
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  const state: FakeGoogleState = storedJson ? JSON.parse(storedJson) : createFakeGoogleState();

  function storeState(): void {
    // Large backups exceed the storage quota. The fakes then keep that state in memory only.
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => undefined);
  }

  const network = createFakeNetwork(Number(parameters.get("latency") ?? DEFAULT_LATENCY_MS));
  network.setOnline(parameters.get("google") !== "offline");
  for (const failure of parameters.getAll("fail")) {
    const [method, code = ""] = failure.split(":");
    network.queueFailure({ method, code: parseGoogleErrorCode(code) });
  }

  const services = createFakeGoogleServices(state, {
    ...network,
    sendRequest: (method, handleRequest) =>
      network.sendRequest(method, handleRequest).finally(storeState),
  });
  services.googleAuth.isConfigured = parameters.get("google") !== "not-set-up";
  return services;
}
