import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar as PaperAvatar } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import { serverUrl } from "@/lib/api/server-url";
import { IconTile } from "./icon-tile";

type Props = { name: string; photoUrl?: string; size?: number };

/** Decorative: the name is always written beside it. The initial shows until the photo has loaded. */
export function Avatar({ name, photoUrl, size = 48 }: Props): ReactElement {
  const { ink, tint } = useAppTheme().tones.brand;
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();
  return (
    <View aria-hidden style={{ width: size }}>
      {initial ? (
        <PaperAvatar.Text
          label={initial}
          size={size}
          color={ink}
          maxFontSizeMultiplier={1}
          style={{ backgroundColor: tint }}
          labelStyle={[
            styles.initial,
            { fontSize: size * 0.42, lineHeight: size * 0.6 },
          ]}
        />
      ) : (
        <IconTile icon="account" size={size} round />
      )}
      {photoUrl ? (
        <PaperAvatar.Image
          source={{ uri: serverUrl(photoUrl) }}
          size={size}
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  initial: { fontWeight: "700" },
  photo: { position: "absolute", backgroundColor: "transparent" },
});
