import { GoogleError, type GoogleErrorCode } from "@/services/google/google-error";
import type { NetworkStatus } from "@/services/network-status";

type RequestFailure = {
  /** The client method that fails, such as `insertEvent`. Without it, the next request fails. */
  method?: string;
  code: GoogleErrorCode;
  /** Whether the request takes effect before it fails, as when only its response is lost. */
  isAfterWrite?: boolean;
};

/** The connection through which every Google fake sends its requests. */
export type FakeNetwork = NetworkStatus & {
  setOnline(isOnline: boolean): void;
  /** Makes one later request fail. */
  queueFailure(failure: RequestFailure): void;
  clearFailures(): void;
  sendRequest<Result>(method: string, handleRequest: () => Result): Promise<Result>;
};

export function createFakeNetwork(latencyMs = 0): FakeNetwork {
  const listeners = new Set<() => void>();
  let failures: RequestFailure[] = [];
  let isOnline = true;

  return {
    isOnline: () => isOnline,

    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },

    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },

    queueFailure(failure) {
      failures.push({ ...failure });
    },

    clearFailures() {
      failures = [];
    },

    async sendRequest(method, handleRequest) {
      if (latencyMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
      }
      if (!isOnline) {
        throw new GoogleError("offline", `${method} has no network connection`);
      }
      const failure = failures.find((candidate) => (candidate.method ?? method) === method);
      if (!failure) {
        return handleRequest();
      }
      failures = failures.filter((candidate) => candidate !== failure);
      if (failure.isAfterWrite) {
        await handleRequest();
      }
      throw new GoogleError(failure.code, `${method} failed with the queued code ${failure.code}`);
    },
  };
}
