import type { ReactElement } from "react";
import { PasswordField } from "@/components/auth/password-field";
import { FirmContact } from "@/components/firm/firm-contact";
import { AppText } from "@/components/ui/app-text";
import { FormFooter } from "@/components/ui/form-footer";
import { Screen } from "@/components/ui/screen";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { useChangePassword } from "@/lib/data/account";
import { showToast } from "@/lib/device/toast";

export function ChangePasswordScreen(): ReactElement {
  const t = useT();
  const changePassword = useChangePassword();
  const form = useForm({
    route: "POST /me/password",
    initial: { currentPassword: "", newPassword: "" },
    messages: {
      currentPassword: t("auth.passwordMissing"),
      newPassword: t("auth.passwordRule"),
    },
    failureFields: { wrong_password: "currentPassword" },
    onSubmit: async (body): Promise<void> => {
      await changePassword(body);
      showToast(t("account.passwordChanged"));
      leave();
    },
  });
  const leave = useDiscardGuard(form.edited);

  return (
    <Screen
      title={t("account.changePassword")}
      footer={<FormFooter form={form} label={t("common.save")} />}
    >
      <AppText muted>{t("account.passwordExplained")}</AppText>
      <PasswordField
        label={t("account.currentPassword")}
        {...form.field("currentPassword")}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("newPassword")}
      />
      <PasswordField
        isNew
        label={t("account.newPassword")}
        {...form.field("newPassword")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.errors.currentPassword ? (
        <>
          <AppText variant="caption" muted>
            {t("auth.forgot")}
          </AppText>
          <FirmContact />
        </>
      ) : null}
    </Screen>
  );
}
