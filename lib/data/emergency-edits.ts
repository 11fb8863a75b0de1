import { ApiFailure, failureCode } from "@/lib/api/failure";
import {
  applyContactChange,
  type Contact,
  type ContactChange,
} from "@/lib/operator/contact-changes";
import { queryClient } from "@/lib/query/client";
import { defineWrite } from "@/lib/writes";
import type { EmergencyContact } from "@/shared/contract";
import { emergencyKey } from "./emergency";

/** The server takes a country's list whole. If someone else has changed it, the change is made again to theirs. */
export const changeEmergencyContact = defineWrite({
  send: async (
    { country, change }: { country: string; change: ContactChange },
    client,
  ) => {
    function saveOver(previous: Contact[]) {
      const contacts = applyContactChange(previous, change);
      if (!contacts) throw new ApiFailure("edit_conflict");
      return client("PUT /operator/emergency/:country", {
        params: { country },
        body: { contacts, previous },
      });
    }
    const shown =
      queryClient.getQueryData<EmergencyContact[]>(emergencyKey) ?? [];
    try {
      return await saveOver(
        shown.filter(({ countryCode }) => countryCode === country),
      );
    } catch (error) {
      if (failureCode(error) !== "edit_conflict") throw error;
      return saveOver(
        (await client("GET /emergency", { query: { country } })).items,
      );
    }
  },
  changes: ["emergency"],
});
