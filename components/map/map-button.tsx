import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SIZE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";

type Props = {
  icon: IconName;
  label: string;
  /** Without it the button is disabled. */
  onPress: (() => void) | undefined;
  expanded?: boolean;
};

export function MapButton({
  icon,
  label,
  onPress,
  expanded,
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={expanded}
      repeatable={expanded === undefined}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          {
            backgroundColor: expanded ? tones.brand.tint : colors.card,
            borderColor: tones.brand.edge,
          },
          !onPress && styles.disabled,
        ]}
      >
        <Icon name={icon} size={18} color={tones.brand.ink} />
      </View>
    </Touchable>
  );
}

export function ZoomButtons({
  onIn,
  onOut,
}: Record<"onIn" | "onOut", Props["onPress"]>): ReactElement {
  const t = useT();
  return (
    <View style={styles.zoom}>
      <MapButton icon="plus" label={t("map.zoomIn")} onPress={onIn} />
      <MapButton icon="minus" label={t("map.zoomOut")} onPress={onOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZE.target,
    height: SIZE.target,
    padding: 5,
    borderRadius: RADIUS.control,
  },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 10,
  },
  disabled: { opacity: 0.45 },
  zoom: { position: "absolute", top: 2, right: 2 },
});
