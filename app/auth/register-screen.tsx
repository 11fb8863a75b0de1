import { useState, type ReactElement } from "react";
import { PasswordField } from "@/components/auth/password-field";
import { PhoneField } from "@/components/auth/phone-field";
import { ROLE_ICONS } from "@/components/auth/role-icons";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ChoiceGroup, ChoiceRow } from "@/components/ui/choice-row";
import { FormFooter } from "@/components/ui/form-footer";
import { GroupLabel } from "@/components/ui/group-label";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useT } from "@/hooks/use-language";
import { useRegistration } from "@/hooks/account/use-registration";
import type { ScreenProps } from "@/lib/navigation/screens";
import { ROLES } from "@/shared/vocabulary";

export function RegisterScreen({
  route,
  navigation,
}: ScreenProps<"Register">): ReactElement {
  const t = useT();
  const setupCode = route.params?.setup;
  const { form, phoneTaken } = useRegistration(setupCode);
  const [operatorOffered, setOperatorOffered] = useState(Boolean(setupCode));
  const { role, name, phone, password } = form.values;
  const goToSignIn = useDiscardGuard(Boolean(name || phone || password), () =>
    navigation.popTo("SignIn"),
  );

  function offerOperator(): void {
    setOperatorOffered(true);
    form.set("role", "operator");
  }

  const codeField = role === "operator" ? "setupCode" : "referralCode";

  return (
    <Screen
      title={t("auth.createAccount")}
      footer={<FormFooter form={form} label={t("auth.register")} />}
    >
      <GroupLabel label={t("auth.roleQuestion")} />
      <ChoiceGroup label={t("auth.roleQuestion")}>
        {ROLES.filter((choice) => choice !== "operator" || operatorOffered).map(
          (choice) => (
            <ChoiceRow
              key={choice}
              {...ROLE_ICONS[choice]}
              title={t(`common.roles.${choice}`)}
              caption={t(`auth.roles.${choice}`)}
              selected={choice === role}
              onPress={() => form.set("role", choice)}
            />
          ),
        )}
      </ChoiceGroup>
      <GroupLabel label={t("auth.details")} />
      <TextField
        label={t("auth.name")}
        {...form.field("name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("phone")}
      />
      <PhoneField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus("password")}
      />
      {phoneTaken && (
        <Banner message={t("auth.maybeYours")}>
          <Button
            label={t("auth.signInInstead")}
            variant="outlined"
            tone="info"
            compact
            onPress={goToSignIn}
          />
        </Banner>
      )}
      <PasswordField
        isNew
        label={t("auth.password")}
        {...form.field("password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <TextField
        label={t(`auth.${codeField}`)}
        hint={role === "operator" ? t("auth.setupCodeHint") : undefined}
        {...form.field(codeField)}
        ltr
        autoCapitalize={role === "operator" ? "none" : "characters"}
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {!operatorOffered && (
        <Button
          label={t("auth.haveSetupCode")}
          variant="plain"
          compact
          onPress={offerOperator}
        />
      )}
    </Screen>
  );
}
