import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PasswordField } from "@/components/auth/password-field";
import { PhoneField } from "@/components/auth/phone-field";
import { SignedOutBanner } from "@/components/auth/signed-out-banner";
import { WelcomeFrame } from "@/components/auth/welcome-frame";
import { DemoSignIn } from "@/components/demo/demo-sign-in";
import { FirmContact } from "@/components/firm/firm-contact";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ConnectionBanner } from "@/components/ui/connection-banner";
import { FormFooter } from "@/components/ui/form-footer";
import { useForm } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { useSignIn } from "@/lib/data/account";
import { useFirm } from "@/lib/data/installation";
import { emptyPhone, phoneToSend } from "@/lib/forms/typed-phone";
import type { ScreenProps } from "@/lib/navigation/screens";
import { useSessionStore } from "@/lib/stores/session";

export function SignInScreen({
  navigation,
}: ScreenProps<"SignIn">): ReactElement {
  const t = useT();
  const focused = useIsFocused();
  const firm = useFirm();
  const revoked = useSessionStore((state) => state.revoked);
  const signIn = useSignIn();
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
    onSubmit: (body) => signIn.mutateAsync(body),
  });

  return (
    <WelcomeFrame>
      {focused && <ConnectionBanner />}
      {revoked && <SignedOutBanner />}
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
      <FormFooter form={form} label={t("auth.signIn")} />
      <Button
        label={t("auth.createAccount")}
        variant="tinted"
        onPress={() => navigation.navigate("Register")}
      />
      {(Boolean(firm.phone) || signIn.isError) && (
        <AppText variant="caption" muted>
          {t("auth.forgot")}
        </AppText>
      )}
      <FirmContact />
    </WelcomeFrame>
  );
}
