import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { useT } from "@/hooks/use-language";

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const t = useT();
  return (
    <Row gap={2} role="radiogroup" aria-label={t("chat.rate.choose")}>
      {[1, 2, 3, 4, 5].map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t("chat.rate.stars", { stars })}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            name={stars <= value ? "star" : "star-outline"}
            size={42}
            tone={stars <= value ? "orange" : "neutral"}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: 48, alignItems: "center", justifyContent: "center" },
});
