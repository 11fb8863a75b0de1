import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createLiveSocket } from "@/lib/socket/live-socket";
import { MINUTE, SECOND } from "@/shared/durations";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function started() {
  const made: any[] = [];
  const told = {
    onEvent: vi.fn(),
    onOpen: vi.fn(),
    onDrop: vi.fn(),
    onRevoked: vi.fn(),
  };
  const live = createLiveSocket({
    ...told,
    getToken: async () => "token",
    open: () => made[made.push({ send: vi.fn(), close: vi.fn() }) - 1],
  });
  live.start();
  await vi.advanceTimersByTimeAsync(0);
  return { live, made, ...told };
}

test("sends only while open, and passes events on", async () => {
  const { live, made, onEvent } = await started();
  expect(live.send({ type: "heartbeat" })).toBe(false);
  made[0].onopen();
  expect(live.send({ type: "heartbeat" })).toBe(true);
  made[0].onmessage({ data: '{"type":"refetch"}' });
  expect(onEvent).toHaveBeenCalledWith({ type: "refetch" });
});

test("waits longer after each failure, up to 15 s, and starts over after a success", async () => {
  const { made } = await started();
  async function nextWait() {
    const from = Date.now();
    made.at(-1).onclose({ code: 1006 });
    await vi.advanceTimersToNextTimerAsync();
    return Date.now() - from;
  }
  for (const ceiling of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    const wait = await nextWait();
    expect(wait).toBeGreaterThanOrEqual(ceiling / 2);
    expect(wait).toBeLessThanOrEqual(ceiling);
  }
  made.at(-1).onopen();
  expect(await nextWait()).toBeLessThanOrEqual(500);
});

test("keeps a connection that answers heartbeats, and replaces one that does not", async () => {
  const { made } = await started();
  made[0].send.mockImplementation(() =>
    made[0].onmessage({ data: '{"type":"heartbeat"}' }),
  );
  made[0].onopen();
  await vi.advanceTimersByTimeAsync(2 * MINUTE);
  expect(made).toHaveLength(1);

  made[0].send.mockImplementation(() => undefined);
  await vi.advanceTimersByTimeAsync(31 * SECOND);
  expect(made[0].close).toHaveBeenCalled();
  expect(made).toHaveLength(2);
});

test("names the revoked token, and stays shut if that stops it", async () => {
  const { live, made, onRevoked } = await started();
  onRevoked.mockImplementation(() => live.stop());
  made[0].onopen();
  made[0].onclose({ code: CLOSE_TOKEN_REVOKED });
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(onRevoked).toHaveBeenCalledWith("token");
  expect(made).toHaveLength(1);
});

test("closes a socket that opens after it was given up, as Android lets one do", async () => {
  const { live, made, onOpen } = await started();
  live.stop();
  made[0].close.mockClear();
  made[0].onopen();
  expect(made[0].close).toHaveBeenCalled();
  expect(onOpen).not.toHaveBeenCalled();
});

test("is revived while timers are paused, whether stuck, silent, waiting or stopped", async () => {
  const { live, made } = await started();
  async function reviveAfter(ms: number) {
    vi.setSystemTime(Date.now() + ms);
    live.revive();
    await vi.advanceTimersByTimeAsync(0);
    return made.length;
  }
  expect(await reviveAfter(5 * SECOND)).toBe(1);
  expect(await reviveAfter(6 * SECOND)).toBe(2);

  made[1].onopen();
  expect(live.heardAt()).toBe(Date.now());
  expect(await reviveAfter(15 * SECOND)).toBe(2);
  expect(made[1].send).toHaveBeenCalledWith('{"type":"heartbeat"}');
  expect(await reviveAfter(15 * SECOND)).toBe(3);
  expect(live.heardAt()).toBe(0);

  made[2].onclose({ code: 1006 });
  expect(await reviveAfter(0)).toBe(4);
  live.stop();
  expect(await reviveAfter(0)).toBe(5);
});
