import * as z from "zod";
import { ROLES } from "../vocabulary";
import {
  amountField,
  codeField,
  idField,
  instantField,
  languageField,
  listOf,
  nameField,
  optionalText,
  passwordAttemptField,
  passwordField,
  phoneConfirmedField,
  phoneField,
} from "./fields";
import { addressSchema } from "./places";
import type { RouteTable } from "./route";

const accountSchema = z
  .object({
    id: idField,
    role: z.enum(ROLES),
    name: z.string(),
    phone: z.string(),
    language: languageField,
    referralCode: z.string(),
    referredBy: idField.optional(),
    rewardBalanceMinor: z.int(),
    createdAt: instantField,
  })
  .meta({ id: "User" });
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  user: accountSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const accountRoutes = {
  "POST /auth/register": {
    summary: "Create an account; the operator role needs the set-up code",
    access: "anyone",
    body: z.object({
      role: z.enum(ROLES),
      name: nameField,
      phone: phoneField,
      phoneConfirmed: phoneConfirmedField,
      password: passwordField,
      referralCode: codeField.nullish(),
      language: languageField.optional(),
      setupCode: optionalText(200).nullish(),
    }),
    reply: signedInSchema,
  },
  "POST /auth/sign-in": {
    summary: "Sign in",
    access: "anyone",
    body: z.object({ phone: phoneField, password: passwordAttemptField }),
    reply: signedInSchema,
  },
  "POST /auth/sign-out": {
    summary: "Revoke this token; a provider goes offline",
    access: ROLES,
  },
  "GET /me": {
    summary: "One's own account",
    access: ROLES,
    reply: accountSchema,
  },
  "PATCH /me": {
    summary: "Edit one's own account. Another phone number needs the password",
    access: ROLES,
    body: z
      .object({
        name: nameField,
        language: languageField,
        phone: phoneField,
        phoneConfirmed: phoneConfirmedField,
        password: passwordAttemptField,
      })
      .partial(),
    reply: accountSchema,
  },
  "DELETE /me": { summary: "Erase one's own personal data", access: ROLES },
  "POST /me/password": {
    summary:
      "Change the password. Every token is revoked, and the reply holds a new one",
    access: ROLES,
    body: z.object({
      currentPassword: passwordAttemptField,
      newPassword: passwordField,
    }),
    reply: signedInSchema,
  },
  "GET /me/rewards": {
    summary: "One's own referral code and earned credit",
    access: ROLES,
    reply: z.object({
      referralCode: z.string(),
      referralRewardMinor: amountField.describe("What a referral earns now."),
      successfulReferrals: z.int(),
      rewardBalanceMinor: z.int(),
      credits: z
        .array(z.object({ rewardMinor: amountField, earnedAt: instantField }))
        .describe("The latest 200, newest first."),
    }),
  },
  "GET /me/addresses": {
    summary: "Addresses of recent bookings, newest first",
    access: ["customer"],
    reply: listOf(addressSchema),
  },
} as const satisfies RouteTable;
