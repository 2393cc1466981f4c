import { useQueryClient } from "@tanstack/react-query";
import { updateProfile } from "@/db/profile-repository";
import type { ProfileInput } from "@/domain/profile";
import { queryKeys } from "./query-keys";
import { useServices } from "./use-services";

export function useUpdateProfile(): (input: ProfileInput) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return async (input) => {
    queryClient.setQueryData(queryKeys.profile, await updateProfile(database, input));
  };
}
