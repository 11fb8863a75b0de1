import { DatabaseError } from "pg";
import { databaseError } from "../db/database";
import { SetupError } from "../db/setup-error";
import { isDatabaseUnreachable } from "../db/unreachable";
import { Failure } from "../failure";

type SystemError = NodeJS.ErrnoException & {
  address?: string;
  hostname?: string;
  port?: number;
};

/** One line for whoever ran the command. Nothing for a fault of ours, which keeps its stack trace. */
export function explain(thrown: unknown): string | undefined {
  if (thrown instanceof SetupError || thrown instanceof Failure)
    return thrown.message;
  const error: SystemError = databaseError(thrown);
  const { code, syscall, address, port, message } = error;

  if (syscall === "listen") {
    if (code === "EADDRINUSE")
      return `Port ${port} is already in use. Stop what is using it, or set PORT to another.`;
    if (code === "EACCES")
      return `This user may not listen on port ${port}. Set PORT to 1024 or above.`;
    return `HOST must be an address of this machine, which ${address} is not (${code}).`;
  }
  if (isDatabaseUnreachable(thrown)) {
    return `Cannot reach the database at DATABASE_URL (${message || code}).`;
  }
  if (error instanceof DatabaseError || /SSL|SASL|certificate/.test(message)) {
    return `The database refused: ${message}.`;
  }
  return syscall ? `${message}.` : undefined;
}
