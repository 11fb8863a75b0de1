import axios, { AxiosError } from "axios";
import { expect, test, vi } from "vitest";
import { createApiClient } from "@/lib/api/client";
import { MINUTE } from "@/shared/durations";

test("a photo outlasts the limit of other requests, which on Android covers the whole upload", async () => {
  axios.defaults.adapter = async (config) => {
    if (config.timeout < MINUTE) throw new AxiosError("", "ETIMEDOUT", config);
    const headers = { "x-server-time": new Date().toISOString() };
    return { config, headers, status: 200, statusText: "", data: {} };
  };
  const onReachable = vi.fn();
  const api = createApiClient({
    baseUrl: "",
    getToken: async () => "token",
    onUnauthenticated: vi.fn(),
    onServerTime: vi.fn(),
    onReachable,
  });

  await api("PUT /provider/photo", { body: new ArrayBuffer(8) });
  expect(onReachable.mock.calls).toEqual([[true]]);
  await expect(api("GET /me")).rejects.toMatchObject({ code: "timeout" });
});
