import { serverNow } from "@/lib/clock/server-clock";
import { lastDevicePosition } from "@/lib/data/places";
import { personalStorage } from "@/lib/session/personal-data";
import { createPersonalStore } from "@/lib/session/personal-store";
import type { Address } from "@/shared/contract";
import type { Choice } from "./job-address";

const KEY = "chosen-address";
/** Release 0.1.0 kept the address and the street among the booking drafts. */
const DRAFTS_KEY = "booking-drafts";

type ChosenAddress = {
  choice?: Choice;
  /** Typed on Home before a town was picked. */
  street: string;
};

export const useChosenAddress = createPersonalStore<ChosenAddress>(
  KEY,
  { street: "" },
  {
    partialize: ({ choice, street }) => ({
      choice: choice && { ...choice, madeAt: undefined },
      street,
    }),
  },
);

function store(state: ChosenAddress): void {
  useChosenAddress.setState(state, true);
}

/** Undefined goes back to where the device is. */
export function chooseAddress(address: Address | undefined): void {
  const choice = address && {
    address,
    madeFrom: lastDevicePosition() ?? address,
    madeAt: serverNow(),
  };
  store({ choice, street: "" });
}

export const keepStartedStreet = (street: string): void => store({ street });

/** The address became a booking, so the next one starts from where the device is. */
export function releaseAddress(booked: Address | undefined): void {
  const chosen = useChosenAddress.getState().choice?.address;
  if (chosen && chosen.lat === booked?.lat && chosen.lng === booked.lng)
    store({ street: "" });
}

function fromDrafts(json: string): ChosenAddress {
  const { state } = JSON.parse(json) as {
    state?: { address?: Address; street?: string };
  };
  const { address, street = "" } = state ?? {};
  return { choice: address && { address, madeFrom: address }, street };
}

/** Call once, at start-up. */
export async function restoreChosenAddress(): Promise<void> {
  const [own, drafts] = await Promise.all(
    [KEY, DRAFTS_KEY].map(personalStorage.getItem),
  );
  await useChosenAddress.start();
  if (!own && drafts) store(fromDrafts(drafts));
}
