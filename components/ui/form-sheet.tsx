import type { ReactElement, ReactNode } from "react";
import type { Tone } from "@/constants/theme";
import type { FormState } from "@/hooks/use-form";
import { useT } from "@/hooks/use-language";
import { mayDiscard } from "@/lib/device/ask";
import { FormFooter } from "./form-footer";
import { Sheet } from "./sheet";

type Props = {
  title: string;
  form: Pick<FormState<object>, "failure" | "submitting" | "submit" | "edited">;
  submitLabel?: string;
  submitTone?: Tone;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a Save button, which asks before closing over what was typed. */
export function FormSheet({
  title,
  form,
  submitLabel,
  submitTone,
  onClose,
  children,
}: Props): ReactElement {
  const t = useT();
  return (
    <Sheet
      title={title}
      onClose={async () => {
        // A save under way may still fail, and its error needs somewhere to show.
        if (!form.submitting && (await mayDiscard(form.edited))) onClose();
      }}
      footer={
        <FormFooter
          form={form}
          tone={submitTone}
          label={submitLabel ?? t("common.save")}
        />
      }
    >
      {children}
    </Sheet>
  );
}
