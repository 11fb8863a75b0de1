import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { SettingsRow } from "@/components/ui/settings-row";
import { Spinner } from "@/components/ui/spinner";
import { useFormats } from "@/hooks/use-formats";
import type { JobAddress } from "@/hooks/places/use-job-address";
import { useT } from "@/hooks/use-language";

type Props = { place: JobAddress; onPress: () => void };

export function AddressRow({
  place: { address, source, locating },
  onPress,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const missing = t(locating ? "home.address.locating" : "home.address.enter");
  return (
    <SettingsRow
      testID="job-address"
      icon={
        address && source === "detected"
          ? "crosshairs-gps"
          : "map-marker-outline"
      }
      title={address ? formats.userText(address.label) : missing}
      caption={address && t(`home.address.source.${source}`)}
      onPress={onPress}
      trailing={
        !address && locating ? (
          <Spinner />
        ) : (
          <AppText variant="label" tone="brand">
            {t(address ? "home.address.change" : "common.add")}
          </AppText>
        )
      }
    />
  );
}
