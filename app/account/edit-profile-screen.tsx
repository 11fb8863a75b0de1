import type { ReactElement } from "react";
import { PhoneField } from "@/components/auth/phone-field";
import { FormFooter } from "@/components/ui/form-footer";
import { Screen } from "@/components/ui/screen";
import { Loaded } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import { useAccount } from "@/lib/data/account";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";
import { showToast } from "@/lib/device/toast";
import { emptyPhone, phoneToSend } from "@/lib/forms/typed-phone";
import { storeAccount } from "@/lib/session/actions";
import type { Account } from "@/shared/contract";

function ProfileForm({ account }: { account: Account }): ReactElement {
  const t = useT();
  const form = useForm({
    route: "PATCH /me",
    initial: { name: account.name, ...emptyPhone(), phone: account.phone },
    toBody: (values, rules) => ({
      name: values.name,
      phone: phoneToSend(values, rules),
    }),
    messages: { name: t("auth.nameRule"), phone: t("auth.phoneRule") },
    failureFields: { phone_taken: "phone" },
    onSubmit: async (body): Promise<void> => {
      await storeAccount(await api("PATCH /me", { body }));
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
