import { useState, type ReactElement } from "react";
import { PhoneField } from "@/components/auth/phone-field";
import { AppText } from "@/components/ui/app-text";
import { FormSheet } from "@/components/ui/form-sheet";
import type { RowContentProps } from "@/components/ui/row-content";
import { SettingsRow } from "@/components/ui/settings-row";
import { TextField } from "@/components/ui/text-field";
import { useSharedEdit } from "@/hooks/operator/use-shared-edit";
import { useForm } from "@/hooks/use-form";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { editSettings } from "@/lib/data/settings";
import { emptyPhone, phoneToSend } from "@/lib/forms/typed-phone";
import { useWrite } from "@/lib/writes";
import type { FirmSettings } from "@/shared/contract";

type Props = { settings: FirmSettings };

function FirmDetailsSheet({
  settings,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const t = useT();
  const { mutateAsync } = useWrite(editSettings);
  const saveEdit = useSharedEdit(settings);
  const form = useForm({
    route: "PATCH /operator/settings",
    initial: {
      name: settings.name ?? "",
      ...emptyPhone(),
      phone: settings.phone ?? "",
    },
    toBody: (values, rules) => ({
      name: values.name,
      phone: values.phone.trim() ? phoneToSend(values, rules) : null,
    }),
    messages: { phone: t("auth.phoneRule") },
    failureFields: { phone_doubtful: "phone" },
    onSubmit: (body) => saveEdit(body, mutateAsync).then(onClose),
  });
  return (
    <FormSheet title={t("operator.firm.details")} form={form} onClose={onClose}>
      <AppText muted>{t("operator.firm.detailsHint")}</AppText>
      <TextField label={t("operator.firm.name")} {...form.field("name")} />
      <PhoneField form={form} autoComplete="off" />
    </FormSheet>
  );
}

/** The firm's name and phone, and the sheet that edits them. */
export function FirmDetailsRow({
  settings,
  ...mark
}: Props & Pick<RowContentProps, "icon" | "tone">): ReactElement {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  const [editing, setEditing] = useState(false);
  const { name, phone } = settings;
  const given = [name && formats.userText(name), phone && formatPhone(phone)];
  return (
    <>
      <SettingsRow
        {...mark}
        title={t("operator.firm.details")}
        caption={
          given.filter(Boolean).join(" · ") || t("operator.firm.detailsHint")
        }
        onPress={() => setEditing(true)}
      />
      {editing && (
        <FirmDetailsSheet
          settings={settings}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
