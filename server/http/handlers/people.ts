import type { peopleRoutes } from "@/shared/contract/people";
import { issueTemporaryPassword } from "../../workflows/new-password";
import type { Handlers } from "../handler-types";

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  "POST /operator/temporary-password": (runtime, { body }) =>
    issueTemporaryPassword(runtime, body.phone),
};
