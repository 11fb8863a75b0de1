import { setTimeout as sleep } from "node:timers/promises";
import { apiCaller, Refusal } from "@/server/demo/api-client";
import type { RouteInput } from "@/shared/contract";
import { EARTH_RADIUS_KM, type Point } from "@/shared/distance";
import { PROGRESS_STEPS, type ProgressStep } from "@/shared/statuses";
import type { Role } from "@/shared/vocabulary";
import { SETUP_CODE } from "./test-server";

type Server = { url: string };
type Registration = Partial<RouteInput<"POST /auth/register">["body"]>;
type BookingForm = Partial<RouteInput<"POST /bookings">["body"]>;

const PATIENCE = 30_000;

export const PASSWORD = "correct horse battery";

export const LONDON = {
  lat: 51.5074,
  lng: -0.1278,
  label: "12 Example Street, London",
  countryCode: "GB",
};
export const DELHI = {
  lat: 28.6139,
  lng: 77.209,
  label: "New Delhi",
  countryCode: "IN",
};
export const NEW_YORK = {
  lat: 40.7128,
  lng: -74.006,
  label: "New York",
  countryCode: "US",
};

export const kmNorth = (km: number, from: Point = LONDON) => ({
  lat: from.lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI),
  lng: from.lng,
});

let accountCount = 0;

export type TestPerson = Awaited<ReturnType<typeof registerPerson>>;

export async function registerPerson(
  server: Server,
  role: Role,
  form: Registration = {},
) {
  const serial = ++accountCount;
  const { token, user } = await apiCaller(() => server.url)(
    "POST /auth/register",
    {
      headers: {
        "x-forwarded-for": `2001:db8:${(serial % 0xffff).toString(16)}::1`,
      },
      body: {
        role,
        name: `Test ${role} ${serial}`,
        phone: `+4477${String(serial).padStart(8, "0")}`,
        phoneConfirmed: true,
        password: PASSWORD,
        setupCode: role === "operator" ? SETUP_CODE : undefined,
        ...form,
      },
    } as never,
  );
  return { ...user, user, token, call: apiCaller(() => server.url, token) };
}

export async function signIn(
  server: Server,
  { phone }: { phone: string },
  password = PASSWORD,
) {
  const { token, user } = await apiCaller(() => server.url)(
    "POST /auth/sign-in",
    { body: { phone, password } },
  );
  return { user, token, call: apiCaller(() => server.url, token) };
}

/** The failure that a call ends in, as `{ status, code, message, field }`. */
export async function refusalOf(call: Promise<unknown>) {
  const outcome = await call.catch((error: unknown) => error);
  if (outcome instanceof Refusal)
    return { status: outcome.status, ...outcome.body };
  throw outcome instanceof Error
    ? outcome
    : new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`);
}

/** "ok", or the code of the refusal. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => "ok",
    async () => (await refusalOf(call)).code,
  );

export const PLUMBER = {
  nameByLang: {
    en: "Plumber",
    es: "Fontanero",
    fr: "Plombier",
    ar: "سبّاك",
    hi: "प्लंबर",
  },
  icon: "pipe-wrench",
  basePriceMinor: 5000,
  currency: "USD",
};

export type TestFirm = Awaited<ReturnType<typeof setUpFirm>>;
export type TestCustomer = Awaited<ReturnType<TestFirm["addCustomer"]>>;
export type TestProvider = Awaited<ReturnType<TestFirm["addProvider"]>>;

/** An operator and one service, with ways to add people, all through the API. */
export const setUpFirm = async (server: Server) =>
  setUpTrade(server, await registerPerson(server, "operator"));

/** The same around a further service, whose providers get no job of any other. */
export async function setUpTrade(
  server: Server,
  operator: TestPerson,
  terms: Partial<RouteInput<"POST /operator/service-types">["body"]> = {},
) {
  const service = await operator.call("POST /operator/service-types", {
    body: { ...PLUMBER, ...terms },
  });

  async function addCustomer(form?: Registration) {
    const customer = await registerPerson(server, "customer", form);
    const { call } = customer;
    return {
      ...customer,
      book: (changes: BookingForm = {}, key?: string) =>
        call("POST /bookings", {
          headers: key ? { "idempotency-key": key } : {},
          body: {
            serviceTypeId: service.id,
            address: LONDON,
            paymentMethod: "cash",
            ...changes,
          },
        }),
      read: (id: string) => call("GET /bookings/:id", { params: { id } }),
      cancel: (id: string) =>
        call("POST /bookings/:id/cancel", { params: { id } }),
      reschedule: (id: string, scheduledFor: string | null) =>
        call("POST /bookings/:id/reschedule", {
          params: { id },
          body: { scheduledFor },
        }),
      async addCard(number = "4242424242424242") {
        const params = await call("POST /payments/setup");
        return call("POST /payments/setup/:id", {
          params,
          body: { number, expMonth: 12, expYear: 2099, cvc: "123" },
        });
      },
    };
  }

  async function addProvider({
    at = kmNorth(1),
    radiusKm = 10,
    serviceTypeIds = [service.id],
    approved = true,
    online = true,
    form = {} as Registration,
  } = {}) {
    const person = await registerPerson(server, "provider", form);
    const { call } = person;
    const progress = (id: string, status: ProgressStep) =>
      call("POST /bookings/:id/progress", {
        params: { id },
        body: { status, cashReceived: true },
      });
    const provider = {
      ...person,
      /** A position counts for five minutes, so report again after moving the clock. */
      report: (point: Point = at) =>
        call("PUT /provider/presence", {
          body: { online: true, ...(at = { lat: point.lat, lng: point.lng }) },
        }),
      goOffline: () =>
        call("PUT /provider/presence", { body: { online: false } }),
      offers: async () => (await call("GET /provider/offers")).items,
      read: (id: string) => call("GET /bookings/:id", { params: { id } }),
      accept: (id: string) =>
        call("POST /bookings/:id/accept", { params: { id } }),
      claim: (id: string) =>
        call("POST /bookings/:id/claim", { params: { id } }),
      missed: async () => (await call("GET /provider/missed")).items,
      heldTimes: async () =>
        (await call("GET /provider/reservations")).items.map(({ at }) => at),
      edit: (body: RouteInput<"PATCH /provider/profile">["body"]) =>
        call("PATCH /provider/profile", { body }),
      /** For a server in another process, whose worker makes the offer just after Confirm has replied. */
      async untilOffered(id: string) {
        for (
          const end = performance.now() + PATIENCE;
          performance.now() < end;
          await sleep(20)
        )
          if (
            (await provider.offers()).some(({ bookingId }) => bookingId === id)
          )
            return;
        throw new Error(`${person.name} was not offered ${id}`);
      },
      decline: (id: string) =>
        call("POST /bookings/:id/decline", { params: { id } }),
      cancel: (id: string, reason = "The van broke down") =>
        call("POST /bookings/:id/cancel", { params: { id }, body: { reason } }),
      progress,
      /** Accepts the offer, and marks every step up to and including `last`. */
      async takeTo(id: string, last: ProgressStep | "accepted") {
        if (!("settle" in server)) await provider.untilOffered(id);
        let booking = await provider.accept(id);
        for (const step of PROGRESS_STEPS.slice(
          0,
          PROGRESS_STEPS.indexOf(last as ProgressStep) + 1,
        ))
          booking = await progress(id, step);
        return booking;
      },
      setApproval: (approved: boolean) =>
        operator.call("POST /operator/providers/:userId/approval", {
          params: { userId: person.id },
          body: { approved },
        }),
    };
    await call("PATCH /provider/profile", {
      body: { serviceTypeIds, radiusKm },
    });
    if (approved) await provider.setApproval(true);
    if (online) await provider.report();
    return provider;
  }

  return { operator, service, addCustomer, addProvider };
}

/** The point at a distance and compass bearing, right across the poles and the 180th meridian. */
export function kmAway(km: number, bearing: number, from: Point = LONDON) {
  const { sin, cos, atan2, hypot, PI } = Math;
  const [lat, turn] = [from.lat, bearing].map(
    (degrees) => (degrees * PI) / 180,
  );
  const arc = km / EARTH_RADIUS_KM;
  const out = cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(turn);
  const east = sin(arc) * sin(turn);
  const up = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(turn);
  return {
    lat: (atan2(up, hypot(out, east)) * 180) / PI,
    lng: ((from.lng + (atan2(east, out) * 180) / PI + 540) % 360) - 180,
  };
}
