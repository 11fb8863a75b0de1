import type { PermissionState } from "./types";

/** After one refusal Android still lets an app ask; that counts as denied here, so nobody is nagged. */
export function toPermissionState(answer: {
  granted: boolean;
  status: string;
}): PermissionState {
  if (answer.granted) return "granted";
  return answer.status === "undetermined" ? "undetermined" : "denied";
}
