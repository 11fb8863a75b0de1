import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { serverUrl } from "@/lib/api/server-url";
import { AppText } from "./app-text";
import { Icon } from "./icon";

type Props = { name: string; photoUrl?: string; size?: number };

/** Decorative: the name is always written beside it. The initial shows until the photo has loaded. */
export function Avatar({ name, photoUrl, size = 48 }: Props): ReactElement {
  const { tones } = useAppTheme();
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tones.brand.tint,
        },
      ]}
    >
      {initial ? (
        <AppText
          variant="title"
          tone="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.55} tone="brand" />
      )}
      {photoUrl ? (
        <Image
          alt=""
          source={{ uri: serverUrl(photoUrl) }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
