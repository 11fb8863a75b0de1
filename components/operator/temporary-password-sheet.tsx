import { useState, type ReactElement } from "react";
import { PhoneField } from "@/components/auth/phone-field";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormSheet } from "@/components/ui/form-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useForm } from "@/hooks/use-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";
import { copyAndTell } from "@/lib/device/copy-and-tell";
import { emptyPhone, phoneToSend } from "@/lib/forms/typed-phone";
import type { RouteReply } from "@/shared/contract";

export function TemporaryPasswordSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const [issued, setIssued] =
    useState<RouteReply<"POST /operator/temporary-password">>();
  const form = useForm({
    route: "POST /operator/temporary-password",
    initial: emptyPhone(),
    toBody: (typed, rules) => ({ phone: phoneToSend(typed, rules) }),
    failureFields: { not_found: "phone", forbidden: "phone" },
    onSubmit: async (body) =>
      setIssued(await api("POST /operator/temporary-password", { body })),
  });

  if (issued)
    return (
      <Sheet
        title={t("operator.firm.password")}
        onClose={onClose}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        <AppText>
          {t("operator.firm.issued", { name: formats.personName(issued) })}
        </AppText>
        <Card tone="brand">
          <AppText
            variant="total"
            align="center"
            selectable
            testID="temporary-password"
          >
            {issued.password}
          </AppText>
        </Card>
        <Button
          label={t("common.copy")}
          icon="content-copy"
          variant="tinted"
          onPress={() => copyAndTell(issued.password)}
        />
      </Sheet>
    );

  return (
    <FormSheet
      title={t("operator.firm.password")}
      form={form}
      submitLabel={t("operator.firm.issue")}
      onClose={onClose}
    >
      <Banner tone="caution" message={t("operator.firm.passwordWarning")} />
      <PhoneField
        form={form}
        autoComplete="off"
        {...(form.errors.phone && { error: t("operator.firm.noAccount") })}
      />
    </FormSheet>
  );
}
