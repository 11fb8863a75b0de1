import type * as z from "zod";
import {
  FAILURES,
  type FailureBody,
  type FailureCode,
  type FailureDetails,
} from "@/shared/failures";

/** A refusal that the requester is told about, as opposed to a fault of ours. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = FAILURES[code][1],
    readonly field?: string,
    readonly details?: FailureDetails,
  ) {
    super(message);
  }

  get status(): number {
    return FAILURES[this.code][0];
  }

  get body(): FailureBody {
    return {
      code: this.code,
      message: this.message,
      field: this.field,
      ...this.details,
    };
  }
}

export const invalidField = (field: string, problem: string): Failure =>
  new Failure("invalid_request", `${field}: ${problem}`, field);

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalidField(
    issue?.path.join(".") || "body",
    issue?.message ?? "is not valid",
  );
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Failure("not_found");
  return row;
}
