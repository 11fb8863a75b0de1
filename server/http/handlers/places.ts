import type { placeRoutes } from "@/shared/contract/places";
import { DAY, toIso } from "@/shared/durations";
import { bookableSpan } from "@/shared/scheduling";
import { describePoint } from "../../geo/describe-point";
import { findTowns, townsNear } from "../../geo/towns";
import { offsetsBetween, timeZoneAt } from "../../geo/zones";
import { asList, type Handlers } from "../handler-types";

export const placeHandlers: Handlers<typeof placeRoutes> = {
  "GET /geo/reverse": (_runtime, { query }) => describePoint(query),
  "GET /geo/towns": (_runtime, { query: { q, country, lat, lng } }) => {
    const near =
      lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
    return asList(findTowns(q, country, near));
  },
  "GET /geo/nearby": (_runtime, { query }) => asList(townsNear(query)),
  "GET /schedule": ({ clock }, { query }) => {
    const now = clock.now();
    const timeZone = timeZoneAt(query);
    const { earliest, latest } = bookableSpan(now);
    return {
      timeZone,
      earliest: toIso(earliest),
      latest: toIso(latest),
      offsets: offsetsBetween(timeZone, now, latest + 2 * DAY),
    };
  },
};
