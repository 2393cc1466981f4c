/** Each feature has its own OAuth scopes, and the user can grant one without the other. */
export type GoogleFeature = "calendar" | "backup";

export type GoogleAccount = { email: string; grantedFeatures: GoogleFeature[] };

export type GoogleAuth = {
  /** `false` in a build without OAuth client ids. */
  isConfigured: boolean;
  /** Reads the stored session and makes no request. */
  getAccount(): Promise<GoogleAccount | null>;
  /**
   * Asks for `feature` together with the features already granted. Unless `feature` is granted, it
   * rejects with a `GoogleError` and leaves the stored session unchanged.
   */
  signIn(feature: GoogleFeature): Promise<GoogleAccount>;
  /** Deletes the local tokens. It never revokes them, which could delete the Drive backups. */
  signOut(): Promise<void>;
};
