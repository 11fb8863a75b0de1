import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { SIZE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  expanded?: boolean;
};

export function MapButton({
  icon,
  label,
  onPress,
  disabled,
  expanded,
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            {
              backgroundColor:
                pressed || expanded ? tones.brand.tint : colors.card,
              borderColor: tones.brand.edge,
            },
            disabled && styles.disabled,
          ]}
        >
          <Icon name={icon} size={18} color={tones.brand.ink} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.target, height: SIZE.target, padding: 5 },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 10,
  },
  disabled: { opacity: 0.45 },
});
