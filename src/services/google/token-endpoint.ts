import { z } from "zod";
import { GoogleError } from "./google-error";
import { parseResponse, type GoogleResponse } from "./google-response";
import { getGrantedFeatures } from "./google-scopes";
import { sendRequest } from "./send-request";
import type { GoogleSession } from "./session-store";

export type AuthorizationGrant = { code: string; codeVerifier: string; redirectUri: string };

const TOKEN_URL = "https://oauth2.googleapis.com/token";

const refreshResponseSchema = z.object({ access_token: z.string().min(1) });
const exchangeResponseSchema = refreshResponseSchema.extend({
  refresh_token: z.string().min(1),
  id_token: z.string(),
  scope: z.string(),
});
const idTokenPayloadSchema = z.object({ email: z.string() });

// expo-auth-session's own token requests cannot be aborted and ignore the HTTP status.
function requestTokens(parameters: Record<string, string>): Promise<GoogleResponse> {
  return sendRequest(null, {
    method: "POST",
    url: TOKEN_URL,
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(parameters).toString(),
  });
}

function decodeBase64Url(text: string): string {
  const base64 = text.replaceAll("-", "+").replaceAll("_", "/");
  return atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, "="));
}

/** The signature is not verified, because `idToken` comes directly from Google over TLS. */
function readEmailClaim(idToken: string): string {
  const [, payload = ""] = idToken.split(".");
  try {
    return idTokenPayloadSchema.parse(JSON.parse(decodeBase64Url(payload))).email;
  } catch {
    throw new GoogleError("unexpected", "id_token has no readable email claim");
  }
}

export async function exchangeAuthorizationCode(
  clientId: string,
  { code, codeVerifier, redirectUri }: AuthorizationGrant,
): Promise<GoogleSession> {
  const response = await requestTokens({
    grant_type: "authorization_code",
    client_id: clientId,
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  const tokens = parseResponse(response, exchangeResponseSchema);
  return {
    account: {
      email: readEmailClaim(tokens.id_token),
      grantedFeatures: getGrantedFeatures(tokens.scope.split(" ")),
    },
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  };
}

/** Returns a new access token. Google keeps `refreshToken` valid and issues no new one. */
export async function exchangeRefreshToken(
  clientId: string,
  refreshToken: string,
): Promise<string> {
  const response = await requestTokens({
    grant_type: "refresh_token",
    client_id: clientId,
    refresh_token: refreshToken,
  });
  return parseResponse(response, refreshResponseSchema).access_token;
}
