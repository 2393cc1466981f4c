import type { GoogleFeature } from "./google-auth";
import { GoogleError } from "./google-error";
import type { AccessToken } from "./send-request";
import type { GoogleSession, SessionStore } from "./session-store";
import { exchangeRefreshToken } from "./token-endpoint";

type TokenManager = {
  /** Rejects with `notGranted` unless the signed-in account has granted `feature`. */
  getAccessToken(feature: GoogleFeature): Promise<AccessToken>;
};

export function createTokenManager(clientId: string, sessionStore: SessionStore): TokenManager {
  const pendingRefreshes = new Map<string, Promise<void>>();

  /** Concurrent calls with the same `refreshToken` share one request. */
  function refreshAccessToken(refreshToken: string): Promise<void> {
    let refresh = pendingRefreshes.get(refreshToken);
    if (!refresh) {
      refresh = exchangeRefreshToken(clientId, refreshToken)
        .then((accessToken) => sessionStore.updateAccessToken(refreshToken, accessToken))
        .finally(() => pendingRefreshes.delete(refreshToken));
      pendingRefreshes.set(refreshToken, refresh);
    }
    return refresh;
  }

  /** A request must not be retried after a sign-out, or as another account. */
  async function reloadSession({ account }: GoogleSession): Promise<GoogleSession> {
    const session = await sessionStore.findSession();
    if (session?.account.email !== account.email) {
      throw new GoogleError("notGranted", "The account was signed out during the request");
    }
    return session;
  }

  async function replaceRejectedToken(rejectedSession: GoogleSession): Promise<string> {
    const session = await reloadSession(rejectedSession);
    if (session.accessToken !== rejectedSession.accessToken) {
      return session.accessToken;
    }
    await refreshAccessToken(session.refreshToken);
    return (await reloadSession(session)).accessToken;
  }

  return {
    async getAccessToken(feature) {
      const session = await sessionStore.findSession();
      if (!session?.account.grantedFeatures.includes(feature)) {
        throw new GoogleError("notGranted", `No stored token grants the feature ${feature}`);
      }
      return { value: session.accessToken, refresh: () => replaceRejectedToken(session) };
    },
  };
}
