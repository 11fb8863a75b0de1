import * as z from "zod";
import { amountField } from "./fields";
import type { RouteTable } from "./route";

const firmSettings = z.object({ referralRewardMinor: amountField });

export const installationRoutes = {
  "GET /installation": {
    summary: "What this server offers",
    access: "anyone",
    reply: z.object({
      currency: z
        .string()
        .nullable()
        .describe("Null until there is a service type."),
      cardPayments: z.enum(["off", "test", "live"]),
      demo: z.boolean().describe("Whether the /demo routes exist."),
    }),
  },
  "GET /operator/settings": {
    summary: "The firm's settings",
    access: ["operator"],
    reply: firmSettings.extend({ currencyFixed: z.boolean() }),
  },
  "PATCH /operator/settings": {
    summary: "Edit the firm's settings",
    access: ["operator"],
    body: firmSettings.partial(),
    reply: firmSettings,
  },
} as const satisfies RouteTable;
