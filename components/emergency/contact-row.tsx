import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SettingsRow } from "@/components/ui/settings-row";
import type { Tone } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { openDialler } from "@/lib/device/links";
import { showToast } from "@/lib/device/toast";

/** The labels that ship with the server. Any other is shown as the operator typed it. */
const SHIPPED = [
  {
    label: "Emergency",
    key: "general",
    icon: "alarm-light-outline",
    tone: "bad",
  },
  {
    label: "Police",
    key: "police",
    icon: "police-badge-outline",
    tone: "info",
  },
  { label: "Fire", key: "fire", icon: "fire", tone: "orange" },
  { label: "Ambulance", key: "ambulance", icon: "ambulance", tone: "good" },
  { label: "Coast guard", key: "coast", icon: "lifebuoy", tone: "teal" },
  { label: "Gas emergency", key: "gas", icon: "gas-burner", tone: "violet" },
  { label: "Power outage", key: "power", icon: "flash-off", tone: "caution" },
] as const satisfies {
  label: string;
  key: string;
  icon: IconName;
  tone: Tone;
}[];

export function EmergencyRow({
  label,
  number,
}: {
  label: string;
  number: string;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const shipped = SHIPPED.find((known) => known.label === label);
  const shown = formats.ltr(number);
  const short = number.length <= 5;

  async function dial(): Promise<void> {
    if (!(await openDialler(number)))
      showToast(t("emergency.noDialler", { number: shown }));
  }

  return (
    <SettingsRow
      testID="emergency-contact"
      icon={shipped?.icon ?? "phone-alert-outline"}
      tone={shipped?.tone ?? "neutral"}
      title={
        shipped ? t(`emergency.labels.${shipped.key}`) : formats.userText(label)
      }
      caption={short ? undefined : shown}
      onPress={dial}
      trailing={
        <Row>
          {short && <AppText variant="total">{shown}</AppText>}
          <Icon name="phone" tone="brand" />
        </Row>
      }
    />
  );
}
