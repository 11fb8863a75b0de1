import { useAccount } from "@/hooks/use-account";

/** The hooks that run for as long as anyone is signed in. */
export function SignedInEffects(): null {
  // Keeps the remembered name and role in step with the server.
  useAccount();
  return null;
}
