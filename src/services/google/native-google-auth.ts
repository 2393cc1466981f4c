import { AuthRequest, Prompt, type AuthSessionResult } from "expo-auth-session";
import type { GoogleAccount, GoogleAuth, GoogleFeature } from "./google-auth";
import { GoogleError } from "./google-error";
import { getRequiredScopes } from "./google-scopes";
import type { SessionStore } from "./session-store";
import { exchangeAuthorizationCode, type AuthorizationGrant } from "./token-endpoint";

const DISCOVERY = { authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth" };
// Google expects the app id as the scheme and a single slash. app.json registers the scheme.
const REDIRECT_URI = "app.reveille.mobile:/oauthredirect";

async function openConsentPage(request: AuthRequest): Promise<AuthSessionResult> {
  try {
    return await request.promptAsync(DISCOVERY);
  } catch (error) {
    throw new GoogleError("unexpected", `The browser failed to open: ${String(error)}`);
  }
}

async function requestConsent(
  clientId: string,
  feature: GoogleFeature,
  account: GoogleAccount | null,
): Promise<AuthorizationGrant> {
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    // Installed apps have no incremental authorization, so earlier scopes are requested again.
    scopes: getRequiredScopes([...(account?.grantedFeatures ?? []), feature]),
    prompt: account ? Prompt.Consent : [Prompt.SelectAccount, Prompt.Consent],
    extraParams: account ? { login_hint: account.email } : {},
  });
  const result = await openConsentPage(request);
  if (result.type !== "success") {
    const outcome = result.type === "error" ? result.error?.code : result.type;
    throw new GoogleError("notGranted", `The authorization request ended with ${outcome}`);
  }

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) {
    throw new GoogleError("unexpected", "The authorization succeeded without code or codeVerifier");
  }
  return { code, codeVerifier, redirectUri: REDIRECT_URI };
}

/** `clientId` is empty in a build without an OAuth client. */
export function createNativeGoogleAuth(clientId: string, sessionStore: SessionStore): GoogleAuth {
  async function getAccount(): Promise<GoogleAccount | null> {
    return (await sessionStore.findSession())?.account ?? null;
  }

  return {
    isConfigured: clientId !== "",
    getAccount,

    async signIn(feature) {
      // Signing in must be able to replace a session that Android can no longer decrypt.
      const account = await getAccount().catch(() => null);
      const grant = await requestConsent(clientId, feature, account);
      const session = await exchangeAuthorizationCode(clientId, grant);
      if (!session.account.grantedFeatures.includes(feature)) {
        throw new GoogleError("notGranted", `A scope of the feature ${feature} was not granted`);
      }
      await sessionStore.saveSession(session);
      return session.account;
    },

    signOut: sessionStore.deleteSession,
  };
}
