import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { SettingsRow } from "@/components/ui/settings-row";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { describeHours } from "@/lib/hours/week";
import type { Hours } from "@/shared/contract";

export function WorkingHoursRow({ hours }: { hours: Hours }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="calendar-clock"
      tone="info"
      title={t("provider.profile.hours")}
      caption={
        hours ? describeHours(hours, formats, t) : t("hours.provider.always")
      }
      onPress={() => navigation.navigate("WorkingHours")}
    />
  );
}

export function AlertCheckRow(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="bell-ring-outline"
      tone="orange"
      title={t("provider.alerts.title")}
      caption={t("provider.alerts.hint")}
      onPress={() => navigation.navigate("AlertCheck")}
    />
  );
}
