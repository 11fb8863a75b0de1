import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { RowContentProps } from "@/components/ui/row-content";
import { SettingsRow } from "@/components/ui/settings-row";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { describeHours } from "@/lib/hours/week";
import type { FirmSettings } from "@/shared/contract";

type Props = { settings: FirmSettings } & Pick<
  RowContentProps,
  "icon" | "tone"
>;

export function OpeningHoursRow({ settings, ...mark }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <SettingsRow
      {...mark}
      title={t("operator.firm.hours")}
      caption={
        settings.hoursAnswered
          ? describeHours(settings.openingHours, formats, t)
          : t("operator.setup.missing.hours")
      }
      onPress={() => navigation.navigate("OpeningHours")}
    />
  );
}
