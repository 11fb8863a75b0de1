import type { providerRoutes } from "@/shared/contract/providers";
import { listMissedJobs } from "../../dispatch/missed";
import { listOpenOffers } from "../../dispatch/offers";
import { listProviders, readNamedProvider } from "../../providers/listing";
import { readPhoto } from "../../providers/photos";
import { presentProfile, readProfile } from "../../providers/profiles";
import {
  acceptOffer,
  claimMissedJob,
  declineOffer,
} from "../../workflows/answer-offer";
import { relayPing } from "../../workflows/job-contact";
import { progressJob } from "../../workflows/progress";
import {
  changeProviderPhoto,
  editProviderProfile,
  takeOffToday,
} from "../../workflows/provider-profile";
import { reportPresence, setApproval } from "../../workflows/provider-state";
import { asList, type Handlers } from "../handler-types";

export const providerHandlers: Handlers<typeof providerRoutes> = {
  "GET /provider/profile": async ({ db }, { requester }) =>
    presentProfile(await readProfile(db, requester.id)),
  "PATCH /provider/profile": (runtime, { requester, body }) =>
    editProviderProfile(runtime, requester, requester.id, body),
  "PUT /provider/photo": (runtime, { requester, request }) =>
    changeProviderPhoto(runtime, requester, request.body ?? Buffer.alloc(0)),
  "GET /photos/:id": ({ db }, { params }) => readPhoto(db, params.id),
  "PUT /provider/presence": (runtime, { requester, body }) =>
    reportPresence(runtime, requester, body),
  "GET /provider/offers": ({ db, clock }, { requester }) =>
    asList(listOpenOffers(db, requester.id, clock.now())),
  "POST /bookings/:id/accept": (runtime, { requester, params }) =>
    acceptOffer(runtime, requester, params.id),
  "GET /provider/missed": ({ db, clock }, { requester }) =>
    asList(listMissedJobs(db, requester.id, clock.now())),
  "POST /bookings/:id/claim": (runtime, { requester, params }) =>
    claimMissedJob(runtime, requester, params.id),
  "POST /bookings/:id/decline": (runtime, { requester, params }) =>
    declineOffer(runtime, requester, params.id),
  "POST /bookings/:id/progress": (runtime, { requester, params, body }) =>
    progressJob(runtime, requester, params.id, body),
  "POST /bookings/:id/location": (runtime, { requester, params, body }) =>
    relayPing(runtime, requester, params.id, body),
  "GET /operator/providers": ({ db }, { query }) => listProviders(db, query),
  "GET /operator/providers/:userId": ({ db }, { params }) =>
    readNamedProvider(db, params.userId),
  "PATCH /operator/providers/:userId": (runtime, { requester, params, body }) =>
    editProviderProfile(runtime, requester, params.userId, body),
  "POST /operator/providers/:userId/off-today": (
    runtime,
    { requester, params },
  ) => takeOffToday(runtime, requester, params.userId),
  "POST /operator/providers/:userId/approval": (
    runtime,
    { requester, params, body },
  ) => setApproval(runtime, requester, params.userId, body.approved),
};
