import { useEffect, useEffectEvent } from "react";
import { onServerEvent, useSocketStore, type EventOf } from "@/lib/socket";
import type { ServerEvent } from "@/shared/contract";

export function useServerEvent<Type extends ServerEvent["type"]>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () =>
      onServerEvent((event) => {
        if (event.type === type) handle(event as EventOf<Type>);
      }),
    [type],
  );
}

export const useSocketOpen = (): boolean => useSocketStore(({ open }) => open);
