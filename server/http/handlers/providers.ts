import type { providerRoutes } from "@/shared/contract/providers";
import { openJobCards } from "../../dispatch/job-cards";
import { readPhoto } from "../../providers/photos";
import {
  listProviders,
  presentProfile,
  readProfile,
} from "../../providers/profiles";
import { acceptOffer, declineOffer } from "../../workflows/answer-offer";
import { relayPing } from "../../workflows/job-contact";
import { progressJob } from "../../workflows/progress";
import {
  changeProviderPhoto,
  editProviderProfile,
  reportPresence,
  setApproval,
} from "../../workflows/provider-state";
import { asList, type Handlers } from "../handler-types";

export const providerHandlers: Handlers<typeof providerRoutes> = {
  "GET /provider/profile": async ({ db }, { caller }) =>
    presentProfile(await readProfile(db, caller.id)),
  "PATCH /provider/profile": (runtime, { caller, body }) =>
    editProviderProfile(runtime, caller, body),
  "PUT /provider/photo": (runtime, { caller, request }) =>
    changeProviderPhoto(runtime, caller, request.body ?? Buffer.alloc(0)),
  "GET /photos/:id": ({ db }, { params }) => readPhoto(db, params.id),
  "PUT /provider/presence": (runtime, { caller, body }) =>
    reportPresence(runtime, caller, body),
  "GET /provider/offers": ({ db, clock }, { caller }) =>
    asList(openJobCards(db, caller.id, clock.now())),
  "POST /bookings/:id/accept": (runtime, { caller, params }) =>
    acceptOffer(runtime, caller, params.id),
  "POST /bookings/:id/decline": (runtime, { caller, params }) =>
    declineOffer(runtime, caller, params.id),
  "POST /bookings/:id/progress": (runtime, { caller, params, body }) =>
    progressJob(runtime, caller, params.id, body),
  "POST /bookings/:id/location": (runtime, { caller, params, body }) =>
    relayPing(runtime, caller, params.id, body),
  // PENDING, these five.
  "GET /provider/missed": async () => ({ items: [] }),
  "POST /bookings/:id/claim": () => Promise.reject(new Error("PENDING")),
  "GET /operator/providers/:userId": () => Promise.reject(new Error("PENDING")),
  "PATCH /operator/providers/:userId": () =>
    Promise.reject(new Error("PENDING")),
  "POST /operator/providers/:userId/off-today": async () => ({ items: [] }),
  "GET /operator/providers": ({ db }, { query }) => listProviders(db, query),
  "POST /operator/providers/:userId/approval": (
    runtime,
    { caller, params, body },
  ) => setApproval(runtime, caller, params.userId, body.approved),
};
