import type { ReactElement, ReactNode } from "react";
import type { HeaderProps } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useHoursForm } from "@/hooks/hours/use-hours-form";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useT } from "@/hooks/use-language";
import { showToast } from "@/lib/device/toast";
import { HoursFields } from "./hours-fields";
import { HoursFooter } from "./hours-footer";

type Props = HeaderProps &
  Omit<Parameters<typeof useHoursForm>[0], "onSaved"> & {
    /** Drawn above the hours. */
    children?: ReactNode;
  };

/** A screen that edits the firm's or a provider's hours, and goes back once they are saved. */
export function HoursScreen({
  owner,
  stored,
  save,
  children,
  ...header
}: Props): ReactElement {
  const t = useT();
  const form = useHoursForm({
    owner,
    stored,
    save,
    onSaved: () => {
      showToast(t("common.saved"));
      leave();
    },
  });
  const leave = useDiscardGuard(form.edited);
  return (
    <Screen {...header} footer={<HoursFooter form={form} />}>
      {children}
      <HoursFields form={form} />
    </Screen>
  );
}
