import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PasswordField } from "@/components/auth/password-field";
import { PhoneField } from "@/components/auth/phone-field";
import { WelcomeFrame } from "@/components/auth/welcome-frame";
import { DemoSignIn } from "@/components/demo/demo-sign-in";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConnectionBanner } from "@/components/ui/connection-banner";
import { FormFooter } from "@/components/ui/form-footer";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { api } from "@/lib/api";
import { emptyPhone, phoneToSend } from "@/lib/forms/typed-phone";
import type { ScreenProps } from "@/lib/navigation/screens";
import { enterAccount } from "@/lib/session/actions";
import { useSessionStore } from "@/lib/stores/session";

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const t = useT();
  const focused = useIsFocused();
  const revoked = useSessionStore((state) => state.revoked);
  const form = useForm({
    route: "POST /auth/sign-in",
    initial: { ...emptyPhone(), password: "" },
    toBody: (values, rules) => ({
      ...values,
      phone: phoneToSend(values, rules),
    }),
    messages: {
      phone: t("auth.phoneRule"),
      password: t("auth.passwordMissing"),
    },
    failureFields: { unauthenticated: "password" },
    onSubmit: async (body) =>
      enterAccount(await api("POST /auth/sign-in", { body })),
  });

  return (
    <WelcomeFrame>
      {focused && <ConnectionBanner />}
      {revoked && <Banner message={t("auth.revoked")} />}
      <DemoSignIn />
      <AppText variant="section" heading>
        {t("auth.welcome")}
      </AppText>
      <PhoneField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("password")}
      />
      <PasswordField
        label={t("auth.password")}
        {...form.field("password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.errors.password && form.values.password !== "" && (
        <AppText variant="caption" muted>
          {t("auth.forgot")}
        </AppText>
      )}
      <FormFooter form={form} label={t("auth.signIn")} />
      <Button
        label={t("auth.createAccount")}
        variant="tinted"
        onPress={() => navigation.navigate("Register")}
      />
    </WelcomeFrame>
  );
}
