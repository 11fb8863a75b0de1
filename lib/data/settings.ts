import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { withPhoneCheck } from "@/lib/forms/doubtful-phone";
import { queryClient } from "@/lib/query/client";
import { defineWrite } from "@/lib/writes";
import type { FirmSettings, RouteInput } from "@/shared/contract";

const settingsKey = ["settings"];

export function useFirmSettings(): UseQueryResult<FirmSettings> {
  return useQuery({
    queryKey: settingsKey,
    queryFn: () => api("GET /operator/settings"),
  });
}

export const editSettings = defineWrite({
  send: (body: RouteInput<"PATCH /operator/settings">["body"], client) =>
    withPhoneCheck(body.phone, (phoneConfirmed) =>
      client("PATCH /operator/settings", { body: { ...body, phoneConfirmed } }),
    ),
  changes: ["settings", "installation", "service-types", "coupons", "diary"],
  onDone: (settings) => queryClient.setQueryData(settingsKey, settings),
});
