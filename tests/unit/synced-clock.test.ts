import { expect, test, vi } from "vitest";
import { createSyncedClock } from "@/lib/clock/synced-clock";
import { DAY, HOUR, MINUTE, SECOND } from "@/shared/durations";

const SERVER = Date.parse("2027-01-10T12:00:00Z");

/** A phone whose clock is ten minutes fast. */
function phone({ synced = true } = {}) {
  const device = { wall: SERVER + 10 * MINUTE, monotonic: 0 };
  const onJump = vi.fn();
  const clock = createSyncedClock(
    { wall: () => device.wall, monotonic: () => device.monotonic },
    onJump,
  );
  if (synced) clock.noteReply(SERVER, 0);
  onJump.mockClear();
  const wait = (duration: number) => {
    device.wall += duration;
    device.monotonic += duration;
  };
  return { device, clock, onJump, wait };
}

test("runs on from the server's time", () => {
  const { clock, wait } = phone();
  wait(5 * SECOND);
  expect(clock.now()).toBe(SERVER + 5 * SECOND);
  expect(clock.inDoubt()).toBe(false);
});

test.each([
  [DAY, false],
  [-DAY, false],
  [-DAY, true],
])(
  "moving the phone's clock by %i (away: %s) changes nothing, offline too",
  (change, wasAway) => {
    const { clock, device } = phone();
    device.wall += change;
    expect([clock.now(), clock.inDoubt()]).toEqual([SERVER, true]);
    clock.settleDoubt(wasAway);
    expect([clock.now(), clock.inDoubt()]).toEqual([SERVER, false]);
  },
);

test("counts a sleep when the server cannot be asked", () => {
  const { clock, device, onJump } = phone();
  device.wall += HOUR;
  clock.settleDoubt(true);
  expect(clock.now()).toBe(SERVER + HOUR);
  expect(onJump).toHaveBeenCalledOnce();
});

test("a slow reply does not set it back", () => {
  const { clock, wait, onJump } = phone();
  wait(10 * SECOND);
  clock.noteReply(SERVER + SECOND, 0);
  expect(clock.now()).toBe(SERVER + 10 * SECOND);
  expect(onJump).not.toHaveBeenCalled();
});

test("follows the server's clock either way, but not a reply that was overtaken", () => {
  const { clock, wait } = phone();
  wait(100);
  clock.noteReply(SERVER + DAY, 50);
  clock.noteReply(SERVER + 20, 10);
  expect(clock.now()).toBe(SERVER + DAY);
  wait(100);
  clock.noteReply(SERVER, 150);
  expect(clock.now()).toBe(SERVER);
});

test("after a restart, uses the stored difference until the server answers", () => {
  const { clock } = phone({ synced: false });
  clock.restore(-10 * MINUTE);
  expect(clock.now()).toBe(SERVER);
  clock.noteReply(SERVER + HOUR, 0);
  clock.restore(-10 * MINUTE);
  expect(clock.now()).toBe(SERVER + HOUR);
});
