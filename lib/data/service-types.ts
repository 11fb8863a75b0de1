import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE } from "@/lib/query/client";
import { defineWrite } from "@/lib/writes";
import type { RouteInput, ServiceType } from "@/shared/contract";

type NewService = RouteInput<"POST /operator/service-types">["body"];

/** The active ones. */
export const serviceTypesQuery = queryOptions({
  ...KEPT_OFFLINE,
  queryKey: ["service-types"],
  queryFn: async () => (await api("GET /service-types")).items,
});

export const useServiceTypes = (): UseQueryResult<ServiceType[]> =>
  useQuery(serviceTypesQuery);

/** For operators: those switched off too. */
export function useAllServices(): UseQueryResult<ServiceType[]> {
  return useQuery({
    queryKey: ["service-types", "all"],
    queryFn: async () => (await api("GET /operator/service-types")).items,
  });
}

export const addService = defineWrite({
  send: (body: NewService, client) =>
    client("POST /operator/service-types", { body }),
  changes: ["service-types"],
});

export const editService = defineWrite({
  send: (request: RouteInput<"PATCH /operator/service-types/:id">, client) =>
    client("PATCH /operator/service-types/:id", request),
  changes: ["service-types"],
});

/** A new firm's currency and first services, each of which has its own icon. */
export const startCatalog = defineWrite({
  send: async (
    { currency, services }: { currency: string; services: NewService[] },
    client,
  ) => {
    await client("PATCH /operator/settings", { body: { currency } });
    // An earlier try may have got part of the way, at other prices.
    const { items } = await client("GET /operator/service-types");
    for (const body of services) {
      const id = items.find(({ icon }) => icon === body.icon)?.id;
      await (id
        ? client("PATCH /operator/service-types/:id", { params: { id }, body })
        : client("POST /operator/service-types", { body }));
    }
  },
  changes: ["service-types", "settings", "installation"],
});
