import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { useT } from "@/hooks/use-language";

/** `isNew` lets a password manager suggest one. */
export function PasswordField({
  isNew,
  ...input
}: TextFieldProps & { isNew?: boolean }): ReactElement {
  const t = useT();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? t("auth.passwordRule") : undefined}
      {...input}
      trailing={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          label={t(shown ? "auth.hideTyping" : "auth.showTyping")}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
