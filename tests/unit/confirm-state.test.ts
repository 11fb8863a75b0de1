import fc from "fast-check";
import { expect, test } from "vitest";
import { findTwin } from "@/lib/booking/booking-request";
import {
  IDLE,
  IN_FLIGHT_FOR,
  reduceConfirm,
} from "@/lib/booking/confirm-state";
import { upgradeDrafts } from "@/lib/booking/stored-drafts";

const address = { lat: 51.5, lng: -0.12, label: "1 High Street, London" };
const TUESDAY = {
  serviceTypeId: "plumber",
  address,
  scheduledFor: "2027-01-12T10:00:00Z",
  note: "Tap ",
  paymentMethod: "cash",
};
const FRIDAY = { ...TUESDAY, scheduledFor: "2027-01-15T10:00:00Z" };

const bookingOf = (request) => ({
  ...request,
  id: "id",
  reference: "1234",
  note: request.note.trim(),
  scheduledFor: request.scheduledFor && new Date(request.scheduledFor).toJSON(),
});
const sent = (request, freshKey = "first") => ({
  type: "sent",
  freshKey,
  request,
  at: 0,
});
const answered = (request) => ({
  type: "answered",
  key: "first",
  booking: bookingOf(request),
});
const found = (request) => ({ ...answered(request), type: "found" });
const notFound = (askedAt) => ({ type: "notFound", key: "first", askedAt });
const [refused, noReply, edited, dismissed] = [
  "refused",
  "noReply",
  "edited",
  "dismissed",
].map((type) => ({ type }));
const LOST = [sent(TUESDAY), noReply];
const booked = (outcome) => ({ phase: "booked", bookingId: "id", outcome });

test.each([
  ["a reply books", [sent(TUESDAY), answered(TUESDAY)], booked("answered")],
  ["a refusal leaves nothing to settle", [sent(TUESDAY), refused], IDLE],
  [
    "a second tap sends nothing",
    [sent(TUESDAY), sent(FRIDAY, "second")],
    { key: "first", request: TUESDAY },
  ],
  [
    "a lost reply cannot be dismissed",
    [...LOST, dismissed],
    { phase: "unanswered" },
  ],
  [
    "a lost reply is found by its key",
    [...LOST, found(TUESDAY)],
    booked("recovered"),
  ],
  [
    "the server may still be at work",
    [...LOST, notFound(IN_FLIGHT_FOR - 1)],
    { phase: "unanswered" },
  ],
  [
    "later, nothing means not booked",
    [...LOST, notFound(IN_FLIGHT_FOR)],
    { phase: "notBooked" },
  ],
  [
    "which can be dismissed",
    [...LOST, notFound(IN_FLIGHT_FOR), dismissed],
    IDLE,
  ],
  [
    "or overturned by a late arrival",
    [...LOST, notFound(IN_FLIGHT_FOR), found(TUESDAY)],
    booked("recovered"),
  ],
  [
    "a refused retry keeps the key",
    [...LOST, sent(FRIDAY, "second"), refused],
    { phase: "notBooked", key: "first" },
  ],
  [
    "the first never arrived, and the edited one books",
    [...LOST, edited, sent(FRIDAY, "second"), answered(FRIDAY)],
    booked("answered"),
  ],
  [
    "the first had landed, so the edits are lost",
    [...LOST, edited, sent(FRIDAY, "second"), answered(TUESDAY)],
    booked("editsLost"),
  ],
  [
    "unsent edits are lost too",
    [...LOST, edited, found(TUESDAY)],
    booked("editsLost"),
  ],
  [
    "a booking moved since is no lost edit",
    [...LOST, found(FRIDAY)],
    booked("recovered"),
  ],
  [
    "another key's answer is ignored",
    [sent(TUESDAY, "other"), found(TUESDAY)],
    { phase: "sending" },
  ],
  [
    "nothing is sent until the booking has been seen",
    [...LOST, found(TUESDAY), sent(FRIDAY, "second")],
    booked("recovered"),
  ],
  [
    "the next booking has its own key",
    [...LOST, found(TUESDAY), dismissed, sent(FRIDAY, "second")],
    { key: "second" },
  ],
])("%s", (_name, events, state) => {
  expect(events.reduce(reduceConfirm, IDLE)).toMatchObject(state);
});

test("a key whose fate is unknown is never given up", () => {
  const events = [
    sent(TUESDAY),
    sent(FRIDAY, "second"),
    found(TUESDAY),
    notFound(0),
    notFound(IN_FLIGHT_FOR),
    refused,
    noReply,
    edited,
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...events)), (later) => {
      const state = [...LOST, ...later].reduce(reduceConfirm, IDLE);
      return state.phase === "booked" || state.key === "first";
    }),
    { seed: 1 },
  );
});

test.each([
  [true, {}],
  [true, { address: { ...address, label: "London", lat: 51.5002 } }],
  [true, { address: { ...address, lat: 51.51 } }],
  [false, { address: { ...address, label: "2 Low Road", approximate: true } }],
  [false, { address: { ...address, lat: 53.8 } }],
  [false, { serviceTypeId: "electrician" }],
  [false, { scheduledFor: null }],
])("twin is %s for a request with %j", (isTwin, changes) => {
  const twin = findTwin([bookingOf(TUESDAY)], { ...TUESDAY, ...changes });
  expect(twin !== undefined).toBe(isTwin);
});

test("drafts of release 0.1.0 keep their text, their address and their unanswered Confirm", () => {
  const draft = { when: { scheduled: false }, note: "Tap", couponText: "" };
  expect(
    upgradeDrafts({
      byService: {
        a: draft,
        b: { ...draft, key: "old", editedSinceSent: true },
      },
      address,
      lastPaidWith: "cash",
    }),
  ).toEqual({
    byService: { a: draft, b: draft },
    confirms: {
      b: expect.objectContaining({
        phase: "unanswered",
        key: "old",
        edited: true,
      }),
    },
    address,
    lastPaidWith: "cash",
  });
});
