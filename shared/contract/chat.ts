import * as z from "zod";
import { ROLES } from "../vocabulary";
import { idField, idParams, instantField, listOf, pageQuery } from "./fields";
import type { RouteTable } from "./route";

const chatMessageSchema = z
  .object({
    id: idField,
    bookingId: idField,
    senderId: idField,
    text: z.string(),
    sentAt: instantField,
    clientId: z.string().optional(),
  })
  .meta({ id: "Message" });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatRoutes = {
  "GET /bookings/:id/messages": {
    summary: "The thread, oldest first",
    access: ROLES,
    params: idParams,
    query: pageQuery,
    reply: listOf(chatMessageSchema),
  },
} as const satisfies RouteTable;
