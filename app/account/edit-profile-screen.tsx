import { useState, type ReactElement } from "react";
import { PasswordField } from "@/components/auth/password-field";
import { PhoneField } from "@/components/auth/phone-field";
import { FormFooter } from "@/components/ui/form-footer";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useForm } from "@/hooks/use-form";
import { useFormRules } from "@/hooks/use-form-rules";
import { useT } from "@/hooks/use-language";
import { useAccount, useEditAccount } from "@/lib/data/account";
import { showToast } from "@/lib/device/toast";
import { withPhoneCheck } from "@/lib/forms/doubtful-phone";
import type { FormRules } from "@/lib/forms/load-rules";
import {
  emptyPhone,
  phoneToSend,
  type TypedPhone,
} from "@/lib/forms/typed-phone";
import type { Account } from "@/shared/contract";

function ProfileForm({ account }: { account: Account }): ReactElement {
  const t = useT();
  const loadedRules = useFormRules();
  const save = useEditAccount();
  const [opened] = useState(account);

  function newPhone(typed: TypedPhone, rules: FormRules): string | undefined {
    const phone = phoneToSend(typed, rules);
    return phone === opened.phone ? undefined : phone;
  }

  const form = useForm({
    route: "PATCH /me",
    initial: {
      name: opened.name,
      ...emptyPhone(),
      phone: loadedRules?.groupedPhone(opened.phone) ?? opened.phone,
      password: "",
    },
    // Only what was edited, so that a change made on another device stays.
    toBody: ({ name, password, ...typed }, rules) => {
      const phone = newPhone(typed, rules);
      return {
        ...(name !== opened.name && { name }),
        ...(phone !== undefined && { phone, password }),
      };
    },
    messages: {
      name: t("auth.nameRule"),
      phone: t("auth.phoneRule"),
      password: t("auth.passwordMissing"),
    },
    failureFields: {
      phone_taken: "phone",
      phone_doubtful: "phone",
      wrong_password: "password",
    },
    onSubmit: async (body): Promise<void> => {
      await withPhoneCheck(body.phone, (phoneConfirmed) =>
        save.mutateAsync({ ...body, phoneConfirmed }),
      );
      showToast(t("common.saved"));
      leave();
    },
  });
  const leave = useDiscardGuard(form.edited);

  return (
    <Screen
      title={t("account.editProfile")}
      footer={<FormFooter form={form} label={t("common.save")} />}
    >
      <TextField
        label={t("auth.name")}
        {...form.field("name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField
        form={form}
        hint={t("account.phoneHint")}
        onSubmitEditing={form.submit}
      />
      {loadedRules && newPhone(form.values, loadedRules) !== undefined && (
        <PasswordField
          label={t("auth.password")}
          hint={t("account.passwordForPhone")}
          {...form.field("password")}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      )}
    </Screen>
  );
}

export function EditProfileScreen(): ReactElement {
  const t = useT();
  const account = useAccount();
  if (account.data) return <ProfileForm account={account.data} />;
  return (
    <Screen title={t("account.editProfile")}>
      <Loaded query={account}>{() => null}</Loaded>
    </Screen>
  );
}
