import type { GoogleFeature } from "./google-auth";

export const GOOGLE_FEATURES = ["calendar", "backup"] as const satisfies GoogleFeature[];

const IDENTITY_SCOPES = ["openid", "email"];

const FEATURE_SCOPES: Record<GoogleFeature, string[]> = {
  // An events scope alone can neither list nor create calendars.
  calendar: [
    "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
    "https://www.googleapis.com/auth/calendar.app.created",
    "https://www.googleapis.com/auth/calendar.events.owned",
  ],
  backup: ["https://www.googleapis.com/auth/drive.appdata"],
};

export function getRequiredScopes(features: GoogleFeature[]): string[] {
  const featureScopes = new Set(features.flatMap((feature) => FEATURE_SCOPES[feature]));
  return [...IDENTITY_SCOPES, ...featureScopes];
}

/** The consent page lets the user deselect each scope, and a feature needs all of its scopes. */
export function getGrantedFeatures(grantedScopes: string[]): GoogleFeature[] {
  return GOOGLE_FEATURES.filter((feature) =>
    FEATURE_SCOPES[feature].every((scope) => grantedScopes.includes(scope)),
  );
}
