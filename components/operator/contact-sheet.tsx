import type { ReactElement } from "react";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useForm } from "@/hooks/use-form";
import { useFormRules } from "@/hooks/use-form-rules";
import { useT } from "@/hooks/use-language";
import type { EmergencyContact } from "@/shared/contract";
import { LIMITS } from "@/shared/limits";

type Props = {
  contact?: EmergencyContact;
  onSave: (
    contact: Pick<EmergencyContact, "label" | "number">,
  ) => Promise<unknown>;
  onClose: () => void;
};

export function EmergencyContactSheet({
  contact,
  onSave,
  onClose,
}: Props): ReactElement {
  const t = useT();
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
      if (entry) await onSave(entry);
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
