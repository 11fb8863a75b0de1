import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { pickPhoto } from "@/lib/device/photo-picker";
import { fetchProviderProfile, setPresence } from "@/lib/duty/presence";
import { KEPT_OFFLINE, queryClient } from "@/lib/query/client";
import { defineWrite, useWrite } from "@/lib/writes";
import type { ProviderProfile, RouteInput } from "@/shared/contract";
import type { Point } from "@/shared/distance";

type ProfileEdit = RouteInput<"PATCH /provider/profile">["body"];
type WorkChoices = Pick<ProviderProfile, "serviceTypeIds" | "radiusKm">;

const queryKey = ["provider-profile"];

export const useProviderProfile = (): UseQueryResult<ProviderProfile> =>
  useQuery({ ...KEPT_OFFLINE, queryKey, queryFn: fetchProviderProfile });

/** Takes only what is known to be new: the rest of a reply may be older than what is shown. */
export function storeProfile(news: Partial<ProviderProfile>): void {
  queryClient.setQueryData<ProviderProfile>(
    queryKey,
    (profile) => profile && { ...profile, ...news },
  );
}

const editableParts = ({
  serviceTypeIds,
  radiusKm,
  workingHours,
  daysOff,
  base,
}: ProviderProfile) => ({
  serviceTypeIds,
  radiusKm,
  workingHours,
  daysOff,
  base,
});

/** Refused if it would overwrite a change that this device has not heard of. */
export const editProfile = defineWrite({
  send: (edit: ProfileEdit, client) => {
    const known = queryClient.getQueryData<ProviderProfile>(queryKey);
    const previous = known && editableParts(known);
    return client("PATCH /provider/profile", { body: { ...edit, previous } });
  },
  changes: ["provider-profile", "reservations", "offers"],
  onDone: (profile) => storeProfile(editableParts(profile)),
});

/** Online at a position, or offline with null. */
export const switchPresence = defineWrite({
  send: (at: Point | null, client) =>
    setPresence(
      at ? { online: true, lat: at.lat, lng: at.lng } : { online: false },
      client,
    ),
  changes: ["offers"],
  landed: async (at) =>
    (await fetchProviderProfile()).online === Boolean(at) ? undefined : false,
});

/** Each change shows at once and is saved in order. A failed one goes back to what the server has. */
export function useWorkChoices(stored: WorkChoices): {
  choices: WorkChoices;
  change: (changes: Partial<WorkChoices>) => void;
  saved: boolean;
  error: unknown;
} {
  const [draft, setDraft] = useState<Partial<WorkChoices>>();
  const save = useWrite(editProfile, { scope: { id: "work-choices" } });
  const choices = { ...stored, ...draft };
  return {
    choices,
    change: (changes) => {
      setDraft({ ...draft, ...changes });
      save.mutate(
        changes,
        // Called for the latest save alone.
        { onSettled: () => setDraft(undefined) },
      );
    },
    saved: save.isSuccess,
    error: save.error,
  };
}

const uploadPhoto = defineWrite({
  send: (body: ArrayBuffer, client) => client("PUT /provider/photo", { body }),
  changes: ["provider-profile"],
  onDone: ({ photoUrl }) => storeProfile({ photoUrl }),
});

export function usePhotoChange(): {
  choose: () => Promise<void>;
  saving: boolean;
  error: unknown;
} {
  const upload = useWrite(uploadPhoto);
  const [unreadable, setUnreadable] = useState<unknown>();
  return {
    // A browser's picker may never answer if it is closed, so only the upload counts as saving.
    choose: () =>
      pickPhoto().then((photo) => {
        if (!photo) return;
        setUnreadable(undefined);
        upload.mutate(photo);
      }, setUnreadable),
    saving: upload.isPending,
    error: unreadable ?? upload.error,
  };
}
