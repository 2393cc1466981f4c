import type { GoogleAccount, GoogleAuth, GoogleFeature } from "@/services/google/google-auth";
import { GoogleError } from "@/services/google/google-error";
import type { FakeNetwork } from "./network";

export type FakeGoogleAuth = GoogleAuth & {
  /** Throws as Google does for a request without a valid token for `feature`. */
  assertAccess(feature: GoogleFeature): void;
};

/** Plain data, so that the development entry point can store it between reloads. */
export type FakeAuthState = { account: GoogleAccount | null };

const TEST_EMAIL = "conscript@example.com";

export function createFakeGoogleAuth(network: FakeNetwork, state: FakeAuthState): FakeGoogleAuth {
  return {
    isConfigured: true,

    getAccount: async () => state.account,

    signIn: (feature) =>
      network.sendRequest("signIn", () => {
        const features = new Set([...(state.account?.grantedFeatures ?? []), feature]);
        state.account = { email: TEST_EMAIL, grantedFeatures: [...features] };
        return state.account;
      }),

    async signOut() {
      state.account = null;
    },

    assertAccess(feature) {
      if (!state.account?.grantedFeatures.includes(feature)) {
        throw new GoogleError("notGranted", `Status 401: no token grants the feature ${feature}`);
      }
    },
  };
}
