import type { ReactElement } from "react";
import { Avatar } from "react-native-paper";
import { serviceTone, type Tone } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon, serviceIcon, type IconName } from "./icon";

type Props = { icon: IconName; tone?: Tone; size?: number; round?: boolean };

export function IconTile({
  icon,
  tone = "brand",
  size = 44,
  round,
}: Props): ReactElement {
  const { tint } = useAppTheme().tones[tone];
  return (
    <Avatar.Icon
      size={size}
      icon={() => (
        <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
      )}
      style={[
        { backgroundColor: tint },
        !round && { borderRadius: size * 0.28 },
      ]}
    />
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
