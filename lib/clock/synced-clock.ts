import { SECOND } from "@/shared/durations";

/** Smaller corrections are network noise. */
const JUMP = 2 * SECOND;

type DeviceClocks = {
  /** Anyone can change it. */
  wall: () => number;
  /** Nobody can change it, but it may stand still while the phone sleeps. */
  monotonic: () => number;
};

/** The server's time, carried forward on the monotonic clock. */
export function createSyncedClock(device: DeviceClocks, onJump: () => void) {
  const anchorAt = (time: number) => ({
    time,
    wall: device.wall(),
    monotonic: device.monotonic(),
  });
  let anchor = anchorAt(device.wall());
  let lastReplyAt = -Infinity;

  const now = (): number =>
    Math.round(anchor.time + device.monotonic() - anchor.monotonic);

  /** How much farther the wall clock has run than the monotonic one since the anchor. */
  const drift = (): number =>
    device.wall() - anchor.wall - (device.monotonic() - anchor.monotonic);

  function moveTo(time: number): void {
    const jumped = Math.abs(time - now()) > JUMP;
    anchor = anchorAt(time);
    if (jumped) onJump();
  }

  return {
    now,

    /** The reply was stamped somewhere between `sentAt` and now. */
    noteReply(serverTime: number, sentAt: number): void {
      const receivedAt = device.monotonic();
      const overtaken = sentAt < lastReplyAt;
      const latest = overtaken ? Infinity : serverTime + (receivedAt - sentAt);
      const estimate = now();
      moveTo(
        estimate < serverTime || estimate > latest ? serverTime : estimate,
      );
      lastReplyAt = receivedAt;
    },

    /** Until a reply arrives, trust the difference that was measured before the restart. */
    restore(aheadOfWall: number): void {
      if (lastReplyAt === -Infinity) moveTo(device.wall() + aheadOfWall);
    },

    /** Either the phone slept or its clock was changed; only the server can say which. */
    inDoubt: (): boolean => Math.abs(drift()) > JUMP,

    /** Without the server: time spent away counts as sleep, and anything else as a changed clock. */
    settleDoubt(wasAway: boolean): void {
      moveTo(now() + (wasAway ? Math.max(0, drift()) : 0));
    },
  };
}
