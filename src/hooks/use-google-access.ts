import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  loadGoogleAccount,
  signInToGoogle,
  signOutOfGoogle,
} from "@/services/google/google-account";
import type { GoogleFeature } from "@/services/google/google-auth";
import { getGoogleErrorCode, type GoogleErrorCode } from "@/services/google/google-error";
import { queryKeys } from "./query-keys";
import { useReloadStoredData } from "./use-reload-stored-data";
import { useServices } from "./use-services";

export type GoogleAccess = {
  isConfigured: boolean;
  /** `true` until the stored session has been read. */
  isLoading: boolean;
  /** `null` unless the signed-in account has granted the feature. */
  email: string | null;
  isSigningIn: boolean;
  signInErrorCode: GoogleErrorCode | null;
  signIn: (onSuccess?: () => void) => void;
  signOut: () => Promise<void>;
};

export function useGoogleAccess(feature: GoogleFeature): GoogleAccess {
  const services = useServices();
  const queryClient = useQueryClient();
  const reloadStoredData = useReloadStoredData();
  const { data: account, isPending } = useQuery({
    queryKey: queryKeys.googleAccount,
    queryFn: () => loadGoogleAccount(services),
  });

  async function reloadAccount(): Promise<void> {
    await reloadStoredData();
    await queryClient.invalidateQueries({ queryKey: queryKeys.googleAccount });
  }

  const signInMutation = useMutation({
    mutationFn: () => signInToGoogle(services, feature),
    onSuccess: reloadAccount,
  });

  return {
    isConfigured: services.googleAuth.isConfigured,
    isLoading: isPending,
    email: account?.grantedFeatures.includes(feature) ? account.email : null,
    isSigningIn: signInMutation.isPending,
    signInErrorCode: signInMutation.error && getGoogleErrorCode(signInMutation.error),
    signIn: (onSuccess) => signInMutation.mutate(undefined, { onSuccess }),
    signOut: () => signOutOfGoogle(services).finally(reloadAccount),
  };
}
