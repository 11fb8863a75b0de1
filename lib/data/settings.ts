import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { withPhoneCheck } from "@/lib/forms/doubtful-phone";
import { queryClient } from "@/lib/query/client";
import { defineWrite } from "@/lib/writes";
import type { FirmSettings, RouteInput } from "@/shared/contract";
import type { Timetable } from "./hours";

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

/** The firm's hours as the hours editor takes them. */
export const openingHoursOf = ({
  openingHours,
  closedDates,
}: FirmSettings) => ({
  owner: "firm" as const,
  stored: { hours: openingHours, dates: closedDates },
  // The hours are always sent, since saving them unchanged also answers Set-up.
  save: ({ hours = openingHours, dates }: Partial<Timetable>) =>
    editSettings({
      openingHours: hours,
      closedDates: dates,
      previous: { openingHours, closedDates },
    }),
});
