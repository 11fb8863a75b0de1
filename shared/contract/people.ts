import * as z from "zod";
import { ROLES } from "../vocabulary";
import {
  idField,
  idParams,
  instantField,
  listOf,
  optionalText,
  pageQuery,
  phoneField,
} from "./fields";
import type { RouteTable } from "./route";

const listedAccountSchema = z
  .object({
    id: idField,
    role: z.enum(ROLES),
    name: z.string(),
    phone: z.string(),
    blocked: z.boolean(),
    createdAt: instantField,
  })
  .meta({ id: "ListedAccount" });
export type ListedAccount = z.infer<typeof listedAccountSchema>;

const namedSchema = z.object({
  id: idField,
  name: z.string().describe("Empty once the account is erased."),
});

const accountActionSchema = z
  .object({
    id: z.int(),
    kind: z.enum([
      "made_operator",
      "temporary_password",
      "blocked",
      "unblocked",
      "erased",
    ]),
    at: instantField,
    account: namedSchema,
    by: namedSchema
      .optional()
      .describe("Left out when it was done on the server's command line."),
  })
  .meta({ id: "AccountAction" });
export type AccountAction = z.infer<typeof accountActionSchema>;
export type AccountActionKind = AccountAction["kind"];

export const peopleRoutes = {
  "GET /operator/accounts": {
    summary: "Everyone with an account, newest first",
    access: ["operator"],
    query: pageQuery.extend({
      q: optionalText(100)
        .optional()
        .describe(
          "Part of a name in any case or accent, or of a number as typed.",
        ),
      role: z.enum(ROLES).optional(),
      blocked: z.stringbool().optional(),
    }),
    reply: listOf(listedAccountSchema),
  },
  "GET /operator/accounts/:id": {
    summary: "One account",
    access: ["operator"],
    params: idParams,
    reply: listedAccountSchema,
  },
  "POST /operator/accounts/:id/block": {
    summary:
      "Block or unblock. Blocking signs them out and, before `arrived`, cancels a customer's bookings or hands a provider's jobs back",
    access: ["operator"],
    params: idParams,
    body: z.object({ blocked: z.boolean() }),
    reply: listedAccountSchema,
  },
  "POST /operator/accounts/:id/make-operator": {
    summary:
      "Make an operator of someone with no open booking. They must sign in again",
    access: ["operator"],
    params: idParams,
    reply: listedAccountSchema,
  },
  "DELETE /operator/accounts/:id": {
    summary: "Erase a blocked account, as its owner could have",
    access: ["operator"],
    params: idParams,
  },
  "POST /operator/temporary-password": {
    summary:
      "Give a customer or provider a new random password, and sign them out everywhere",
    access: ["operator"],
    body: z.object({ phone: phoneField }),
    reply: z.object({ name: z.string(), password: z.string() }),
  },
  "GET /operator/account-actions": {
    summary: "Who did what to which account, newest first",
    access: ["operator"],
    query: pageQuery.extend({ accountId: idField.optional() }),
    reply: listOf(accountActionSchema),
  },
} as const satisfies RouteTable;
