import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { SPACE } from "@/constants/theme";

export function AmountField({
  currency,
  ...field
}: TextFieldProps & { currency: string }): ReactElement {
  return (
    <TextField
      ltr
      inputMode="decimal"
      trailing={
        <AppText variant="label" muted style={styles.unit}>
          {currency}
        </AppText>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingEnd: SPACE.md } });
