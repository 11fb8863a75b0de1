import type { ReactElement } from "react";
import { SettingsRow } from "@/components/ui/settings-row";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useFirm } from "@/lib/data/installation";
import { handOver, openDialler } from "@/lib/device/links";

/** A row that calls the firm, for wherever someone would otherwise be stuck. Nothing until the firm has given a number. */
export function FirmContact(): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  const { name, phone } = useFirm();
  if (!phone) return null;
  return (
    <SettingsRow
      icon="phone-outline"
      title={
        name
          ? t("operator.firm.call", { firm: formats.userText(name) })
          : t("operator.firm.callUs")
      }
      caption={formatPhone(phone)}
      onPress={() => handOver(openDialler(phone))}
    />
  );
}
