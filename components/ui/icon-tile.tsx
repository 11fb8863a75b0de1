import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { serviceTone, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, serviceIcon, type IconName } from "./icon";

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({
  icon,
  tone = "brand",
  size = 44,
}: Props): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: tones[tone].tint,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

export function ServiceTile({
  service,
  size,
}: {
  service: { icon: string };
  size?: number;
}): ReactElement {
  return (
    <IconTile
      icon={serviceIcon(service)}
      tone={serviceTone(service)}
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
