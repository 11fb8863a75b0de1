import { DatabaseError } from "pg";
import { databaseError } from "../db/database";
import { SetupError } from "../db/setup-error";
import { DatabaseAway, isDatabaseUnreachable } from "../db/unreachable";
import { Failure } from "../failure";

type SystemError = NodeJS.ErrnoException & {
  address?: string;
  hostname?: string;
  port?: number;
};

const UNKNOWN_AUTHORITY = /SELF_SIGNED_CERT|UNABLE_TO_(VERIFY_LEAF|GET_ISSUER)/;

/** One line for whoever ran the command. Nothing for a fault of ours, which keeps its stack trace. */
export function explain(thrown: unknown): string | undefined {
  if (thrown instanceof SetupError || thrown instanceof Failure)
    return thrown.message;
  const error: SystemError = databaseError(thrown);
  const { code = "", syscall, address, port, message } = error;
  if (error instanceof DatabaseAway) return message;

  if (syscall === "listen") {
    if (code === "EADDRINUSE")
      return `Port ${port} is already in use. Stop what is using it, or set PORT to another.`;
    if (code === "EACCES")
      return `This user may not listen on port ${port}. Set PORT to 1024 or above.`;
    return `HOST must be an address of this machine, which ${address} is not (${code}).`;
  }
  if (UNKNOWN_AUTHORITY.test(code)) {
    return `The database's certificate comes from an authority that this machine does not know (${code}). Get the authority's certificate from the database's host, and add sslrootcert=/path/to/it to DATABASE_URL.`;
  }
  if (code === "ERR_TLS_CERT_ALTNAME_INVALID") {
    return "The database's certificate is for another host name. Use the name on the certificate in DATABASE_URL.";
  }
  if (isDatabaseUnreachable(thrown)) {
    return `Cannot reach the database at DATABASE_URL (${message || code}).`;
  }
  if (error instanceof DatabaseError || /SSL|SASL|certificate/.test(message)) {
    return `The database refused: ${message}.`;
  }
  return syscall ? `${message}.` : undefined;
}
