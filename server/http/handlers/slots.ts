import type { slotRoutes } from "@/shared/contract/slots";
import { listHeldTimes } from "../../dispatch/affected-times";
import { findSlots } from "../../workflows/find-slots";
import { previewHours } from "../../workflows/preview-hours";
import { asList, type Handlers } from "../handler-types";

export const slotHandlers: Handlers<typeof slotRoutes> = {
  "GET /slots": (runtime, { caller, query }) =>
    findSlots(runtime, caller, query),
  "POST /hours/preview": (runtime, { caller, body }) =>
    asList(previewHours(runtime, caller, body)),
  "GET /provider/reservations": ({ db, clock }, { caller }) =>
    asList(listHeldTimes(db, caller.id, clock.now())),
};
