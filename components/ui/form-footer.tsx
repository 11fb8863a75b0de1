import type { ReactElement } from "react";
import type { Tone } from "@/constants/theme";
import type { FormState } from "@/hooks/use-form";
import { Banner } from "./banner";
import { Button } from "./button";

type Props = {
  form: Pick<FormState<object>, "failure" | "submitting" | "submit">;
  label: string;
  tone?: Tone;
};

/** A form's main button, under the reason why it last failed. */
export function FormFooter({ form, label, tone }: Props): ReactElement {
  return (
    <>
      {form.failure && <Banner tone="bad" message={form.failure} />}
      <Button
        label={label}
        tone={tone}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
}
