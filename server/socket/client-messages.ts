import type { ClientEvent, ServerEvent } from "@/shared/contract";
import { clientEventSchema } from "@/shared/contract/socket";
import { toIso } from "@/shared/durations";
import { LIMITS } from "@/shared/limits";
import type { Requester } from "../accounts/sessions";
import { Failure, invalidField, parseOrRefuse } from "../failure";
import { asFailure } from "../workflows/as-failure";
import { relayPing, sendChatMessage } from "../workflows/job-contact";
import type { Runtime } from "../workflows/runtime";

function decode(data: Buffer): unknown {
  if (data.length > LIMITS.requestBytes) throw new Failure("too_large");
  try {
    return JSON.parse(data.toString());
  } catch {
    throw invalidField("body", "must be a JSON object");
  }
}

async function act(
  runtime: Runtime,
  requester: Requester,
  event: ClientEvent,
): Promise<ServerEvent | void> {
  switch (event.type) {
    case "heartbeat":
      return { type: "heartbeat", now: toIso(runtime.clock.now()) };
    case "location.ping":
      return relayPing(runtime, requester, event.bookingId, event);
    case "chat.send":
      return sendChatMessage(runtime, requester, event);
  }
}

/** Lets a client tell which of its messages was refused. */
function identify(message: unknown): { bookingId?: string; clientId?: string } {
  const { bookingId, clientId } = Object(message) as Record<string, unknown>;
  const textOf = (value: unknown) =>
    typeof value === "string" ? value : undefined;
  return { bookingId: textOf(bookingId), clientId: textOf(clientId) };
}

/** Acts on one message from a client, and gives the direct answer if there is one. It never throws. */
export async function answerMessage(
  runtime: Runtime,
  requester: Requester,
  data: Buffer,
): Promise<ServerEvent | void> {
  let message: unknown;
  try {
    try {
      message = decode(data);
    } finally {
      await runtime.limits.countRequest(requester.id);
    }
    return await act(
      runtime,
      requester,
      parseOrRefuse(clientEventSchema, message),
    );
  } catch (error) {
    return {
      type: "error",
      ...asFailure(error, runtime.logger).body,
      ...identify(message),
    };
  }
}
