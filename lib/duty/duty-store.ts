import { create } from "zustand";
import { personalStorage } from "@/lib/session/personal-data";
import { useSessionStore } from "@/lib/stores/session";
import type { Booking } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { isBeforeArrival, STARTED_STATUSES } from "@/shared/statuses";

const STORAGE_KEY = "duty";

/** What decides which positions the phone sends. Kept on the device for the background task. */
type Duty = {
  online: boolean;
  /** The job that the provider is travelling to. */
  tripId: string | null;
  /** From `arrived` until that job ends. */
  onSite: boolean;
};

/** A position goes out for matching, and on a trip for the customer. */
export type ReportKind = "presence" | "ping";
export type ReportTrouble = "noPosition" | "unreachable";

type DutyState = {
  /** Undefined until the server or the device's storage has said. */
  duty?: Duty;
  trouble?: Partial<Record<ReportKind, ReportTrouble>>;
  /** Background updates are needed and cannot run. */
  frontOnly?: boolean;
  here?: Point;
};

export const useDutyStore = create<DutyState>(() => ({}));

const OFF_DUTY: Duty = { online: false, tripId: null, onSite: false };

export const currentDuty = (): Duty => useDutyStore.getState().duty ?? OFF_DUTY;

export const needsPresence = ({ online, onSite }: Duty): boolean =>
  online && !onSite;

export const needsPosition = (duty: Duty): boolean =>
  needsPresence(duty) || duty.tripId !== null;

/** On site no position is sent, but offers of scheduled jobs still come. */
export const isOnDuty = ({ online, tripId }: Duty): boolean =>
  online || tripId !== null;

export function dutyOfJobs(
  jobs: readonly Pick<Booking, "id" | "status">[],
): Omit<Duty, "online"> {
  const job = jobs.find(({ status }) => STARTED_STATUSES.includes(status));
  const onSite = job !== undefined && !isBeforeArrival(job.status);
  return { onSite, tripId: job && !onSite ? job.id : null };
}

export function changeDuty(changes: Partial<Duty>): void {
  const duty = { ...currentDuty(), ...changes };
  const json = JSON.stringify(duty);
  const same = json === JSON.stringify(useDutyStore.getState().duty);
  // A reply can arrive after a sign-out.
  if (same || !useSessionStore.getState().user) return;
  useDutyStore.setState({ duty, trouble: undefined });
  personalStorage.setItem(STORAGE_KEY, json).catch(console.warn);
}

export async function restoreDuty(): Promise<void> {
  const stored = await personalStorage.getItem(STORAGE_KEY);
  useDutyStore.setState(({ duty }) => ({
    duty: duty ?? (stored ? JSON.parse(stored) : undefined),
  }));
}
