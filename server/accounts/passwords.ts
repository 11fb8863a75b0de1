import { randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { randomCode } from "./random-code";

export const hashPassword = (password: string): Promise<string> =>
  hash(password);

let decoyHash: Promise<string> | undefined;

/** With no account it still takes as long, so that timing does not tell which phones are registered. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hash(randomBytes(32));
  return verify(passwordHash ?? (await decoyHash), password);
}

export const temporaryPassword = (): string => randomCode(12).toLowerCase();
