import { useStaffing } from "@/lib/data/providers";
import { useAllServices } from "@/lib/data/service-types";
import { useFirmSettings } from "@/lib/data/settings";
import type { FirmSettings, ServiceType } from "@/shared/contract";

const STEPS = ["services", "hours", "provider", "staffing"] as const;
export type SetupStep = (typeof STEPS)[number];

export type Setup = {
  settings: FirmSettings;
  /** The firm has no service at all. */
  isNew: boolean;
  done: Record<SetupStep, boolean>;
  /** The first thing that stands between the firm and a kept booking. */
  nextStep: SetupStep | undefined;
  /** On sale, though no approved provider offers them. */
  unstaffed: ServiceType[];
};

/** Shaped as a query, for `Loaded`. */
export function useSetup(): {
  data: Setup | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
} {
  const queries = [useAllServices(), useFirmSettings(), useStaffing()] as const;
  const [{ data: services }, { data: settings }, { data: staffing }] = queries;
  const state = {
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
  if (!services || !settings || !staffing) return { ...state, data: undefined };

  const active = services.filter((service) => service.active);
  const unstaffed = active.filter(
    ({ id }) => !staffing.serviceTypeIds.includes(id),
  );
  const done = {
    services: active.length > 0,
    hours: settings.hoursAnswered,
    provider: staffing.approvedProviders > 0,
    staffing: unstaffed.length < active.length,
  };
  return {
    ...state,
    data: {
      settings,
      isNew: services.length === 0,
      done,
      nextStep: STEPS.find((step) => !done[step]),
      unstaffed,
    },
  };
}
