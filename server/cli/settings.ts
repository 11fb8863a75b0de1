import express from "express";
import * as z from "zod";
import { SetupError } from "../db/setup-error";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;

/** An empty variable is one that is not set. */
const variable = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((text?: string) => text?.trim() || undefined, schema);

const PORT_RULE = "must be a whole number from 0 to 65535";

const variables = z.object({
  PORT: variable(
    z
      .string()
      .regex(/^\d+$/, PORT_RULE)
      .transform(Number)
      .pipe(z.number().max(65_535, PORT_RULE))
      .default(3000),
  ),
  HOST: variable(z.string().default("127.0.0.1")),
  PUBLIC_URL: variable(
    z
      .url({
        protocol: /^https?$/,
        error: "must be an address such as https://book.example.com",
      })
      .optional(),
  ),
  DATA_DIR: variable(z.string().default("./data")),
  DATABASE_URL: variable(
    z
      .string()
      .refine(
        isPostgresUrl,
        "must look like postgres://user:password@host:5432/database, with any special character in the password percent-encoded",
      )
      .optional(),
  ),
  SETUP_CODE: variable(
    z.string().max(200, "must have at most 200 characters").optional(),
  ),
  CARD_GATEWAY: variable(
    z.literal("local", 'must be "local", or not set').optional(),
  ),
  MAPBOX_TOKEN: variable(
    z
      .string()
      .regex(
        /^pk\.[\w.-]+$/,
        "must be a public token, which starts with pk., because every visitor is given it",
      )
      .optional(),
  ),
  TRUST_PROXY: variable(
    z
      .string()
      .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
      .refine(
        isProxyRule,
        "must be the number of proxies in front of the server, or their addresses with commas between",
      )
      .optional(),
  ),
  LOG_LEVEL: variable(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
      .default("info"),
  ),
});
export type Settings = z.output<typeof variables>;

export const SETTINGS_HELP = `
Environment variables:
  PORT, HOST     where to listen (default: 3000, 127.0.0.1)
  DATA_DIR       folder of the embedded database (default: ./data)
  DATABASE_URL   PostgreSQL instead; any number of servers may share it
  SETUP_CODE     registers the first operator (default: random, printed as a link)
  CARD_GATEWAY   "local" turns on test cards, which collect no money
  MAPBOX_TOKEN   a public Mapbox token, for maps with streets
  TRUST_PROXY    how many proxies stand in front, or their addresses
  PUBLIC_URL     the address to print in links, behind a proxy
  LOG_LEVEL      ${LOG_LEVELS.join(", ")} (default: info)`;

export function readSettings(): Settings {
  const { data, error } = variables.safeParse(process.env);
  if (data) return data;
  // The value is left out, since it may hold a password.
  const [issue] = error.issues;
  throw new SetupError(`${String(issue?.path[0])} ${issue?.message}.`);
}

export const databaseTarget = ({
  DATABASE_URL,
  DATA_DIR,
}: Settings): { url: string } | { dataDir: string } =>
  DATABASE_URL ? { url: DATABASE_URL } : { dataDir: DATA_DIR };

function isPostgresUrl(text: string): boolean {
  // A Unix socket's URL has a user and no host, which `pg` allows and URL does not.
  return (
    /^postgres(ql)?:\/\//.test(text) &&
    URL.canParse(text.replace("@/", "@host/"))
  );
}

function isProxyRule(rule: string | number): boolean {
  try {
    express().set("trust proxy", rule);
    return true;
  } catch {
    return false;
  }
}
