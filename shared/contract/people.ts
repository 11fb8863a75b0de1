import * as z from "zod";
import { phoneField } from "./fields";
import type { RouteTable } from "./route";

const ACTION_KINDS = [
  "made_operator",
  "temporary_password",
  "blocked",
  "unblocked",
  "erased",
] as const;
export type AccountActionKind = (typeof ACTION_KINDS)[number];

export const peopleRoutes = {
  "POST /operator/temporary-password": {
    summary:
      "Give a customer or provider a new random password, and sign them out everywhere",
    access: ["operator"],
    body: z.object({ phone: phoneField }),
    reply: z.object({ name: z.string(), password: z.string() }),
  },
} as const satisfies RouteTable;
