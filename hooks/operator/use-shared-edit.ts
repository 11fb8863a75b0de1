import { useState } from "react";
import { failureCode } from "@/lib/api/failure";
import { editOf, type Edit } from "@/lib/forms/edit-of";

type SaveEdit = <Fields extends object>(
  edited: Fields,
  send: (edit: Edit<Fields>) => Promise<unknown>,
) => Promise<void>;

/** Saves a form over something that another operator may change meanwhile. Once told of a conflict, saving again wins. */
export function useSharedEdit(stored: Record<string, unknown> = {}): SaveEdit {
  const [opened] = useState(stored);
  const [told, setTold] = useState(false);
  return async (edited, send) => {
    try {
      await send(editOf(edited, opened, told ? stored : opened));
    } catch (error) {
      if (failureCode(error) === "edit_conflict") setTold(true);
      throw error;
    }
  };
}
