import { ApiFailure } from "@/lib/api/failure";
import {
  applyContactChange,
  type ContactChange,
} from "@/lib/operator/contact-changes";
import { defineWrite } from "@/lib/writes";

/** The server takes a country's list whole, so the change is made to the list as it now is. */
export const changeEmergencyContact = defineWrite({
  send: async (
    { country, change }: { country: string; change: ContactChange },
    client,
  ) => {
    const { items } = await client("GET /emergency", { query: { country } });
    const contacts = applyContactChange(items, change);
    if (!contacts) throw new ApiFailure("edit_conflict");
    return client("PUT /operator/emergency/:country", {
      params: { country },
      body: { contacts, previous: items },
    });
  },
  changes: ["emergency"],
});
