import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import { api } from "@/lib/api";
import { ApiFailure } from "@/lib/api/failure";
import { pickPhoto } from "@/lib/device/photo-picker";
import { fetchProviderProfile } from "@/lib/duty/presence";
import { KEPT_OFFLINE, queryClient } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { ProviderProfile } from "@/shared/contract";
import { LIMITS } from "@/shared/limits";

type WorkChoices = Pick<ProviderProfile, "serviceTypeIds" | "radiusKm">;

export function useProviderProfile(): UseQueryResult<ProviderProfile> {
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: queryKeys.providerProfile,
    queryFn: fetchProviderProfile,
  });
}

/** Only what was edited: the rest of a reply may be older than what is known. */
async function keepEdit(edit: Partial<ProviderProfile>): Promise<void> {
  const queryKey = queryKeys.providerProfile;
  const overtaken = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ProviderProfile>(
    queryKey,
    (profile) => profile && { ...profile, ...edit },
  );
  if (overtaken) void queryClient.invalidateQueries({ queryKey });
}

/** Each change shows at once and is saved in order. A failed one goes back to what the server has. */
export function useWorkChoices(stored: WorkChoices): {
  choices: WorkChoices;
  change: (changes: Partial<WorkChoices>) => void;
  saved: boolean;
  error: unknown;
} {
  const [draft, setDraft] = useState<WorkChoices>();
  const save = useMutation({
    scope: { id: "work-choices" },
    mutationFn: (body: WorkChoices) => api("PATCH /provider/profile", { body }),
    onSuccess: ({ serviceTypeIds, radiusKm }) =>
      keepEdit({ serviceTypeIds, radiusKm }),
  });
  const { serviceTypeIds, radiusKm } = draft ?? stored;
  const choices = { serviceTypeIds, radiusKm };
  return {
    choices,
    change: (changes) => {
      const next = { ...choices, ...changes };
      setDraft(next);
      // Called for the latest save alone.
      save.mutate(next, { onSettled: () => setDraft(undefined) });
    },
    saved: save.isSuccess,
    error: save.error,
  };
}

export function usePhotoChange(): {
  choose: () => Promise<void>;
  saving: boolean;
  error: unknown;
} {
  const upload = useMutation({
    mutationFn: async (body: ArrayBuffer | undefined) => {
      if (!body) throw new ApiFailure("invalid_request");
      if (body.byteLength > LIMITS.photoBytes)
        throw new ApiFailure("too_large");
      await keepEdit({
        photoUrl: (await api("PUT /provider/photo", { body })).photoUrl,
      });
    },
  });
  return {
    // A browser's picker may never answer if it is closed, so only the upload counts as saving.
    choose: () =>
      pickPhoto().then(
        (photo) => photo && upload.mutate(photo),
        () => upload.mutate(undefined),
      ),
    saving: upload.isPending,
    error: upload.error,
  };
}
