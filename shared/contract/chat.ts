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
  "POST /bookings/:id/messages/read": {
    summary: "Mark the other side's messages as read",
    access: ["customer", "provider"],
    params: idParams,
    body: z.object({
      upToId: idField
        .optional()
        .describe("The last message shown. All of them if left out."),
    }),
  },
} as const satisfies RouteTable;
