import { MINUTE, toIso } from "@/shared/durations";
import { OFFER_LIFETIME, searchWindow } from "@/shared/scheduling";

/** The server's time when each test starts. */
export const START = Date.parse("2027-01-10T12:00:00Z");

export const sampleId = (number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const PLUMBER = {
  id: sampleId(100),
  nameByLang: { en: "Plumber", es: "Fontanero" },
  icon: "pipe-wrench",
  basePriceMinor: 5000,
  currency: "USD",
  active: true,
  durationMinutes: 60,
};

export const sampleAccount = (role) => ({
  id: sampleId({ customer: 201, provider: 202, operator: 203 }[role]),
  role,
  name: `Sample ${role}`,
  phone: role === "customer" ? "+442079460958" : "+442079460959",
  language: "en",
  referralCode: "SAMPLE23",
  rewardBalanceMinor: 0,
  createdAt: toIso(START),
});

/** The phone's own offset, so that times carry no note on whose they are. */
const offsets = [
  { from: toIso(0), minutes: -new Date(START).getTimezoneOffset() },
];

const job = {
  serviceTypeId: PLUMBER.id,
  service: { nameByLang: PLUMBER.nameByLang, icon: PLUMBER.icon },
  durationMinutes: 60,
  scheduledFor: null,
  offsets,
  note: "",
  totalMinor: 5000,
  currency: "USD",
  paymentMethod: "cash",
};

export const sampleOffer = (changes = {}, offeredAt = START) => ({
  ...job,
  bookingId: sampleId(1),
  distanceKm: 2.4,
  offeredAt: toIso(offeredAt),
  expiresAt: toIso(offeredAt + OFFER_LIFETIME),
  ...changes,
});

export function sampleBooking(changes = {}) {
  const { status = "requested", scheduledFor = null } = changes;
  const customer = sampleAccount("customer");
  const provider = sampleAccount("provider");
  const createdAt = START - MINUTE;
  const search = searchWindow(
    scheduledFor && Date.parse(scheduledFor),
    createdAt,
  );
  return {
    ...job,
    id: sampleId(1),
    customerId: customer.id,
    address: { lat: 51.51, lng: -0.13, label: "London", countryCode: "GB" },
    timeZone: "Europe/London",
    status,
    reference: "482913",
    byPhone: false,
    reserved: false,
    unreadMessages: 0,
    late: false,
    paymentStatus: "pending",
    priceMinor: 5000,
    discountMinor: 0,
    creditUsedMinor: 0,
    createdAt: toIso(createdAt),
    offersOpenAt: toIso(search.offersOpenAt),
    expiresAt: toIso(search.expiresAt),
    chatOpen: false,
    ...(status !== "requested" && {
      providerId: provider.id,
      acceptedAt: toIso(START),
      chatOpen: true,
      customer: { name: customer.name, phone: customer.phone },
      provider: {
        name: provider.name,
        phone: provider.phone,
        ratingAvg: 0,
        ratingCount: 0,
      },
    }),
    ...changes,
  };
}

let noticeCount = 0;

export const sampleNotice = (kind, booking) => ({
  id: sampleId(1000 + noticeCount++),
  kind,
  at: toIso(START),
  bookingId: booking?.id,
  booking,
});
