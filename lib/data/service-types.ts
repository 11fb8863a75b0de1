import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { KEPT_OFFLINE } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { ServiceType } from "@/shared/contract";

/** The active ones. */
export const serviceTypesQuery = queryOptions({
  ...KEPT_OFFLINE,
  queryKey: queryKeys.serviceTypes,
  queryFn: async () => (await api("GET /service-types")).items,
});

export const useServiceTypes = (): UseQueryResult<ServiceType[]> =>
  useQuery(serviceTypesQuery);
