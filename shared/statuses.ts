import type { Role } from "./vocabulary";

export const STATUS_CHAIN = [
  "requested",
  "accepted",
  "en_route",
  "arrived",
  "in_progress",
  "completed",
] as const;
export const BOOKING_STATUSES = [
  ...STATUS_CHAIN,
  "cancelled",
  "expired",
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** The steps that a provider marks after accepting. */
export const PROGRESS_STEPS = [
  "en_route",
  "arrived",
  "in_progress",
  "completed",
] as const;
export type ProgressStep = (typeof PROGRESS_STEPS)[number];

export const STARTED_STATUSES: readonly BookingStatus[] = [
  "en_route",
  "arrived",
  "in_progress",
];
export const ASSIGNED_STATUSES: readonly BookingStatus[] = [
  "accepted",
  ...STARTED_STATUSES,
];
export const OPEN_STATUSES: readonly BookingStatus[] = [
  "requested",
  ...ASSIGNED_STATUSES,
];

export const isOpen = (status: BookingStatus): boolean =>
  OPEN_STATUSES.includes(status);

export const isBeforeArrival = (status: BookingStatus): boolean =>
  status === "requested" || status === "accepted" || status === "en_route";

export function nextStep(status: BookingStatus): ProgressStep | undefined {
  return PROGRESS_STEPS[ASSIGNED_STATUSES.indexOf(status)];
}

export function isLegalMove(from: BookingStatus, to: BookingStatus): boolean {
  if (to === "cancelled") return isOpen(from);
  if (to === "accepted" || to === "expired") return from === "requested";
  return nextStep(from) === to;
}

export function mayCancel(role: Role, status: BookingStatus): boolean {
  return role === "customer" ? isBeforeArrival(status) : isOpen(status);
}

export function mayReschedule(status: BookingStatus, late: boolean): boolean {
  return status === "requested" || status === "accepted" || late;
}
