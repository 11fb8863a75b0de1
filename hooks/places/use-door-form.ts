import { useState } from "react";
import { useT } from "@/hooks/use-language";
import { failureText } from "@/lib/api/failure";
import { mayKeepPhone } from "@/lib/forms/doubtful-phone";
import { loadFormRules } from "@/lib/forms/load-rules";
import { emptyPhone, type TypedPhone } from "@/lib/forms/typed-phone";
import { NO_COUNTRY } from "@/lib/stores/last-country";
import type { Address } from "@/shared/contract";
import { codePointCount, LIMITS } from "@/shared/limits";

type Door = Pick<Address, "directions" | "personOnSite">;
const FIELDS = ["directions", "name", "phone"] as const;
type Field = (typeof FIELDS)[number];
type Focusable = { focus: () => void };
type FieldProps = { error?: string; ref: (input: Focusable | null) => void };

export type DoorForm = {
  /** Props for a `TextField`. */
  field: (name: "directions" | "name") => FieldProps & {
    value: string;
    onChangeText: (text: string) => void;
  };
  /** Props for a `PhoneInput`. */
  phoneField: FieldProps & {
    typed: TypedPhone;
    onType: (typed: TypedPhone) => void;
  };
  hasPerson: boolean;
  addPerson: () => void;
  removePerson: () => void;
  /** Drops what came with the address that the form opened on, and keeps what was typed since. */
  leaveOldDoor: () => void;
  edited: boolean;
  /** Undefined while a field is wrong, which the form then shows. */
  finish: () => Promise<Door | undefined>;
};

/** The directions and the person on site of an address. Their number is read in `countryCode` until another is picked. */
export function useDoorForm(
  address: Door | undefined,
  countryCode = NO_COUNTRY,
): DoorForm {
  const t = useT();
  const [opened] = useState<Record<Field, string>>({
    directions: address?.directions ?? "",
    name: address?.personOnSite?.name ?? "",
    phone: address?.personOnSite?.phone ?? "",
  });
  const [values, setValues] = useState(opened);
  const [pickedCountry, setPickedCountry] = useState<string>();
  const [hasPerson, setHasPerson] = useState(opened.name !== "");
  const [errors, setErrors] = useState<Partial<Record<Field, string>>>({});
  const [inputs] = useState(() => new Map<Field, Focusable | null>());
  const country =
    pickedCountry ??
    (countryCode === NO_COUNTRY ? emptyPhone().country : countryCode);

  function set(name: Field, text: string): void {
    setValues((before) => ({ ...before, [name]: text }));
    setErrors((before) => ({ ...before, [name]: undefined }));
  }

  function removePerson(): void {
    setHasPerson(false);
    set("name", "");
    set("phone", "");
  }

  const propsOf = (name: Field): FieldProps => ({
    error: errors[name],
    ref: (input) => void inputs.set(name, input),
  });

  const tooLong = (text: string, limit: number): string | undefined =>
    codePointCount(text) > limit ? t("errors.tooLong", { limit }) : undefined;

  async function readPhone(): Promise<{ phone?: string; error?: string }> {
    if (opened.phone && values.phone === opened.phone) return opened;
    try {
      const phone = (await loadFormRules()).toE164(values.phone, country);
      return phone && (await mayKeepPhone(phone))
        ? { phone }
        : { error: t("auth.phoneRule") };
    } catch (failure) {
      return { error: failureText(failure, t) };
    }
  }

  async function finish(): Promise<Door | undefined> {
    const directions = values.directions.trim();
    const name = values.name.trim();
    const named = Boolean(name || values.phone.trim());
    const { phone, error } = named ? await readPhone() : {};
    const found = {
      directions: tooLong(directions, LIMITS.directionsLength),
      name:
        named && !name
          ? t("errors.required")
          : tooLong(name, LIMITS.nameLength),
      phone: error,
    };
    setErrors(found);
    const faulty = FIELDS.find((field) => found[field]);
    // Focusing it scrolls it into view.
    if (faulty) return void inputs.get(faulty)?.focus();
    return {
      ...(directions && { directions }),
      ...(phone && { personOnSite: { name, phone } }),
    };
  }

  return {
    field: (name) => ({
      ...propsOf(name),
      value: values[name],
      onChangeText: (text) => set(name, text),
    }),
    phoneField: {
      ...propsOf("phone"),
      typed: { phone: values.phone, country },
      onType(typed) {
        set("phone", typed.phone);
        setPickedCountry(typed.country);
      },
    },
    hasPerson,
    addPerson: () => setHasPerson(true),
    removePerson,
    leaveOldDoor() {
      if (values.directions === opened.directions) set("directions", "");
      if (opened.phone && values.phone === opened.phone) removePerson();
    },
    edited: JSON.stringify(values) !== JSON.stringify(opened),
    finish,
  };
}
