import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { usesDecimalComma } from "@/lib/device/locale";
import { saveCsv } from "@/lib/device/save-csv";
import type { Period } from "@/lib/takings/periods";
import type { RouteReply, Takings } from "@/shared/contract";
import { toIso } from "@/shared/durations";

export const TAKINGS_KEY = ["takings"] as const;

export type FirmTakings = RouteReply<"GET /operator/takings">;

export const useFirmTakings = ({
  from,
  to,
  dayStarts,
}: Period): UseQueryResult<FirmTakings> =>
  useQuery({
    queryKey: [...TAKINGS_KEY, "firm", from, to],
    queryFn: () =>
      api("GET /operator/takings", {
        query: { from, to, dayStarts: dayStarts.join() },
      }),
  });

export const useOwnTakings = ({ from, to }: Period): UseQueryResult<Takings> =>
  useQuery({
    queryKey: [...TAKINGS_KEY, "own", from, to],
    queryFn: () => api("GET /provider/takings", { query: { from, to } }),
  });

const dateOf = (wallTime: number): string => toIso(wallTime).slice(0, 10);

async function exportTakings({
  from,
  to,
  firstDate,
  lastDate,
}: Period): Promise<void> {
  const decimal = usesDecimalComma() ? "comma" : "point";
  const text = await api("GET /operator/takings.csv", {
    query: { from, to, decimal },
  });
  await saveCsv(
    `takings_${dateOf(firstDate)}_${dateOf(lastDate)}.csv`,
    // Reading a reply as text drops the byte order mark, which a spreadsheet needs.
    text.replace(/^\ufeff?/, "\ufeff"),
  );
}

export const useTakingsExport = (): UseMutationResult<void, Error, Period> =>
  useMutation({ mutationFn: exportTakings });
