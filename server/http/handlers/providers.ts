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
  "GET /provider/profile": async ({ db }, { caller }) =>
    presentProfile(await readProfile(db, caller.id)),
  "PATCH /provider/profile": (runtime, { caller, body }) =>
    editProviderProfile(runtime, caller, caller.id, body),
  "PUT /provider/photo": (runtime, { caller, request }) =>
    changeProviderPhoto(runtime, caller, request.body ?? Buffer.alloc(0)),
  "GET /photos/:id": ({ db }, { params }) => readPhoto(db, params.id),
  "PUT /provider/presence": (runtime, { caller, body }) =>
    reportPresence(runtime, caller, body),
  "GET /provider/offers": ({ db, clock }, { caller }) =>
    asList(listOpenOffers(db, caller.id, clock.now())),
  "POST /bookings/:id/accept": (runtime, { caller, params }) =>
    acceptOffer(runtime, caller, params.id),
  "GET /provider/missed": ({ db, clock }, { caller }) =>
    asList(listMissedJobs(db, caller.id, clock.now())),
  "POST /bookings/:id/claim": (runtime, { caller, params }) =>
    claimMissedJob(runtime, caller, params.id),
  "POST /bookings/:id/decline": (runtime, { caller, params }) =>
    declineOffer(runtime, caller, params.id),
  "POST /bookings/:id/progress": (runtime, { caller, params, body }) =>
    progressJob(runtime, caller, params.id, body),
  "POST /bookings/:id/location": (runtime, { caller, params, body }) =>
    relayPing(runtime, caller, params.id, body),
  "GET /operator/providers": ({ db }, { query }) => listProviders(db, query),
  "GET /operator/providers/:userId": ({ db }, { params }) =>
    readNamedProvider(db, params.userId),
  "PATCH /operator/providers/:userId": (runtime, { caller, params, body }) =>
    editProviderProfile(runtime, caller, params.userId, body),
  "POST /operator/providers/:userId/off-today": (runtime, { caller, params }) =>
    takeOffToday(runtime, caller, params.userId),
  "POST /operator/providers/:userId/approval": (
    runtime,
    { caller, params, body },
  ) => setApproval(runtime, caller, params.userId, body.approved),
};
