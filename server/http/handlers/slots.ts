import type { slotRoutes } from "@/shared/contract/slots";
import { listHeldTimes } from "../../dispatch/affected-times";
import { findSlots } from "../../workflows/find-slots";
import { previewHours } from "../../workflows/preview-hours";
import { asList, type Handlers } from "../handler-types";

export const slotHandlers: Handlers<typeof slotRoutes> = {
  "GET /slots": (runtime, { requester, query }) =>
    findSlots(runtime, requester, query),
  "POST /hours/preview": (runtime, { requester, body }) =>
    asList(previewHours(runtime, requester, body)),
  "GET /provider/reservations": ({ db, clock }, { requester }) =>
    asList(listHeldTimes(db, requester.id, clock.now())),
};
