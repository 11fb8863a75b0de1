import { api } from "@/lib/api";
import type { ApiClient } from "@/lib/api/client";
import { oneAtATime } from "@/lib/one-at-a-time";
import type { ProviderProfile, RouteInput } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { changeDuty, currentDuty, needsPresence } from "./duty-store";
import { expectOpenOffers } from "./offer-store";
import { putOffSilenceAlert } from "./silence-alerts";

type Presence = RouteInput<"PUT /provider/presence">["body"];

/** Whatever reads or sets "online" takes its turn, so a report in flight cannot undo going offline. */
const inTurn = oneAtATime();

async function putPresence(body: Presence, client: ApiClient): Promise<void> {
  const noteOpenOffers = expectOpenOffers();
  const { online, offers } = await client("PUT /provider/presence", { body });
  changeDuty({ online });
  noteOpenOffers(offers);
  await putOffSilenceAlert("presence");
}

export const fetchProviderProfile = (): Promise<ProviderProfile> =>
  inTurn(async () => {
    const profile = await api("GET /provider/profile");
    changeDuty({ online: profile.online && profile.approved });
    return profile;
  });

export const setPresence = (body: Presence, client: ApiClient): Promise<void> =>
  inTurn(() => putPresence(body, client));

export const renewPresence = ({ lat, lng }: Point): Promise<void> =>
  inTurn(async () => {
    if (needsPresence(currentDuty()))
      await putPresence({ online: true, renew: true, lat, lng }, api);
  });
