import { AppState } from "react-native";
import { checkNotices } from "@/lib/data/notices";
import { api } from "@/lib/api";
import { failureCode } from "@/lib/api/failure";
import { serverNow } from "@/lib/clock/server-clock";
import { fetchBooking } from "@/lib/data/bookings";
import type { Fix } from "@/lib/device/types";
import { refreshResources } from "@/lib/query/client";
import { liveSocket } from "@/lib/socket";
import { changeDuty, currentDuty, dutyOfJobs } from "./duty-store";

/** A fix is stamped by the phone's clock or by a satellite's, and the two differ when the phone's is wrong. */
export const ageOf = ({ takenAt }: Fix): number =>
  Math.round(
    Math.min(Math.abs(Date.now() - takenAt), Math.abs(serverNow() - takenAt)),
  );

/** With the socket suspended, a refused ping is the first sign that the customer has cancelled. */
async function catchUpOn(id: string): Promise<void> {
  const job = await fetchBooking(id);
  if (currentDuty().tripId === id) changeDuty(dutyOfJobs([job]));
  void refreshResources(["bookings"]);
  await checkNotices();
}

export async function sendPing(bookingId: string, fix: Fix): Promise<void> {
  const body = { lat: fix.lat, lng: fix.lng, ageMs: ageOf(fix) };
  // A socket that the system has suspended still seems open.
  const inFront = AppState.currentState === "active";
  if (inFront && liveSocket.send({ type: "location.ping", bookingId, ...body }))
    return;
  try {
    await api("POST /bookings/:id/location", {
      params: { id: bookingId },
      body,
    });
  } catch (error) {
    if (failureCode(error) !== "invalid_transition") throw error;
    await catchUpOn(bookingId);
  }
}
