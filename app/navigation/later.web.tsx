import {
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { SPACE } from "@/constants/theme";
import { useConnection } from "@/hooks/use-connection";
import { ApiFailure } from "@/lib/api/failure";
import { startServiceWorker } from "@/lib/device/service-worker";
import { loadFormRules } from "@/lib/forms/load-rules";
import { queryClient } from "@/lib/query/client";
import { SECOND } from "@/shared/durations";
import type { Role } from "@/shared/vocabulary";
import type { LaterParts } from "./later";

/** Leaves a slow line to the first screen's own requests. */
const HEAD_START = SECOND;
/** A query may be waiting for a person, who need never answer the question about their location. */
const LONGEST_HEAD_START = 5 * SECOND;

type Download = { parts?: LaterParts; underWay?: boolean; failed?: boolean };

const useDownload = create<Download>(() => ({}));

async function download(): Promise<void> {
  useDownload.setState({ underWay: true });
  const parts = await import("./later-parts").catch(() => undefined);
  useDownload.setState({ parts, underWay: false, failed: !parts });
}

function Downloading(): ReactElement {
  const failed = useDownload((state) => state.failed);
  const connection = useConnection();
  useEffect(() => void download(), [connection]);
  return (
    <View style={styles.waiting}>
      {failed ? (
        <ErrorState
          error={new ApiFailure("unreachable")}
          // With the server in reach, the file is gone because there is a new release.
          onRetry={connection === "online" ? () => location.reload() : download}
        />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

export function WithLaterParts({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useDownload(({ parts }) => parts) ? children : <Downloading />;
}

const wrappers = new Map<string, ComponentType<object>>();

export function later<Name extends keyof LaterParts>(
  name: Name,
): LaterParts[Name] {
  if (!wrappers.has(name))
    wrappers.set(name, function Later(props) {
      const Part = useDownload(({ parts }) => parts?.[name]) as
        ComponentType<object> | undefined;
      return Part ? <Part {...props} /> : <Downloading />;
    });
  return wrappers.get(name) as LaterParts[Name];
}

/** Staff need the later parts for any screen, and a customer for most that a link leads to. */
export function downloadForFirstScreen(role: Role | undefined): void {
  const opensAtHome = role === "customer" && location.pathname === "/app/";
  if (role && !opensAtHome) void download();
}

/** One after another, the most needed first, so that the app is whole before the signal goes. */
async function downloadTheRest(): Promise<void> {
  await download();
  await loadFormRules().catch(() => undefined);
  await startServiceWorker();
}

export function startLaterDownloads(): (() => void) | undefined {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function startWhenLineIsFree(waited: number): void {
    const isBusy =
      useDownload.getState().underWay || queryClient.isFetching() > 0;
    if (waited === 0 || (isBusy && waited < LONGEST_HEAD_START))
      timer = setTimeout(
        () => startWhenLineIsFree(waited + HEAD_START),
        HEAD_START,
      );
    else void downloadTheRest();
  }
  // Counted from the first screen's paint, which on a slow phone comes well after it is mounted.
  const frame = requestAnimationFrame(() => startWhenLineIsFree(0));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: "center", padding: SPACE.gutter },
});
