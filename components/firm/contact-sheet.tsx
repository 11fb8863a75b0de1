import type { ReactElement } from "react";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useFormRules } from "@/hooks/use-form-rules";
import { useT } from "@/hooks/use-language";
import { failureCode } from "@/lib/api/failure";
import { changeEmergencyContact } from "@/lib/data/emergency-edits";
import type { Contact } from "@/lib/operator/contact-changes";
import { useWrite } from "@/lib/writes";
import { LIMITS } from "@/shared/limits";

type Props = { country: string; contact?: Contact; onClose: () => void };

export function EmergencyContactSheet({
  country,
  contact,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const { mutateAsync, error } = useWrite(changeEmergencyContact);
  // Someone else changed or deleted it. Saving again keeps their version and adds this one.
  const replaced = failureCode(error) === "edit_conflict" ? undefined : contact;
  const schema =
    useFormRules()?.routes["PUT /operator/emergency/:country"].body.shape
      .contacts.element.shape;
  const form = useForm({
    route: "PUT /operator/emergency/:country",
    initial: { label: contact?.label ?? "", number: contact?.number ?? "" },
    toBody: (typed) => ({ contacts: [typed] }),
    // The body is a list, whose faults the form cannot tie to a field by itself.
    check: ({ label, number }) => ({
      label:
        schema?.label.safeParse(label).error &&
        t("operator.contacts.badLabel", { limit: LIMITS.nameLength }),
      number:
        schema?.number.safeParse(number).error &&
        t("operator.contacts.badNumber"),
    }),
    onSubmit: async ({ contacts: [entry] }) => {
      if (entry)
        await mutateAsync({
          country,
          change: replaced
            ? { kind: "replace", contact: replaced, by: entry }
            : { kind: "add", contact: entry },
        });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(contact ? "operator.contacts.edit" : "operator.contacts.add")}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t("operator.contacts.label")}
        hint={t("operator.contacts.labelHint")}
        {...form.field("label")}
      />
      <TextField
        label={t("operator.contacts.number")}
        ltr
        inputMode="tel"
        {...form.field("number")}
      />
    </FormSheet>
  );
}
