import { useState } from "react";
import { useT } from "@/hooks/use-language";
import { failureText } from "@/lib/api/failure";
import { deviceRegion } from "@/lib/device/locale";
import { loadFormRules } from "@/lib/forms/load-rules";
import type { Address } from "@/shared/contract";
import { codePointCount, LIMITS } from "@/shared/limits";

type Door = Pick<Address, "directions" | "personOnSite">;
type Field = "directions" | "name" | "phone";

export type DoorForm = {
  /** Props for a `TextField`. */
  field: (name: Field) => {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  hasPerson: boolean;
  addPerson: () => void;
  removePerson: () => void;
  edited: boolean;
  /** A number without a calling code is read in `countryCode`. Undefined while a field is wrong, which the form then shows. */
  finish: (countryCode: string) => Promise<Door | undefined>;
};

/** The directions and the person on site of an address. */
export function useDoorForm(address: Door | undefined): DoorForm {
  const t = useT();
  const [opened] = useState<Record<Field, string>>({
    directions: address?.directions ?? "",
    name: address?.personOnSite?.name ?? "",
    phone: address?.personOnSite?.phone ?? "",
  });
  const [values, setValues] = useState(opened);
  const [hasPerson, setHasPerson] = useState(opened.name !== "");
  const [errors, setErrors] = useState<Partial<Record<Field, string>>>({});

  const tooLong = (text: string, limit: number): string | undefined =>
    codePointCount(text) > limit ? t("errors.tooLong", { limit }) : undefined;

  async function readPhone(
    countryCode: string,
  ): Promise<{ phone?: string; error?: string }> {
    if (opened.phone && values.phone === opened.phone) return opened;
    try {
      const { toE164 } = await loadFormRules();
      const phone =
        toE164(values.phone, countryCode) ??
        toE164(values.phone, deviceRegion());
      return phone ? { phone } : { error: t("address.person.badPhone") };
    } catch (failure) {
      return { error: failureText(failure, t) };
    }
  }

  async function finish(countryCode: string): Promise<Door | undefined> {
    const directions = values.directions.trim();
    const name = values.name.trim();
    const named = Boolean(name || values.phone.trim());
    const { phone, error } = named ? await readPhone(countryCode) : {};
    const found = {
      directions: tooLong(directions, LIMITS.directionsLength),
      name:
        named && !name
          ? t("errors.required")
          : tooLong(name, LIMITS.nameLength),
      phone: error,
    };
    setErrors(found);
    if (Object.values(found).some(Boolean)) return undefined;
    return {
      ...(directions && { directions }),
      ...(phone && { personOnSite: { name, phone } }),
    };
  }

  return {
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText(text) {
        setValues((before) => ({ ...before, [name]: text }));
        setErrors((before) => ({ ...before, [name]: undefined }));
      },
    }),
    hasPerson,
    addPerson: () => setHasPerson(true),
    removePerson() {
      setHasPerson(false);
      setValues((before) => ({ ...before, name: "", phone: "" }));
      setErrors(({ directions }) => ({ directions }));
    },
    edited: JSON.stringify(values) !== JSON.stringify(opened),
    finish,
  };
}
