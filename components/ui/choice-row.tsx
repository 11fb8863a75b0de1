import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { RowContent, type RowContentProps } from "./row-content";
import { Touchable } from "./touchable";

type Props = Omit<RowContentProps, "trailing"> & {
  selected: boolean;
  onPress: () => unknown;
  role?: "radio" | "checkbox";
  disabled?: boolean;
};

const MARKS = {
  radio: ["circle-outline", "check-circle"],
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
} as const;

export function ChoiceRow({
  selected,
  onPress,
  role = "radio",
  disabled,
  ...content
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.row,
        selected
          ? { backgroundColor: tones.brand.tint, borderColor: colors.brand }
          : { backgroundColor: colors.card, borderColor: colors.line },
        disabled && styles.disabled,
      ]}
    >
      <RowContent
        {...content}
        trailing={
          <Icon
            name={MARKS[role][selected ? 1 : 0]}
            color={selected ? colors.brand : colors.outline}
          />
        }
      />
    </Touchable>
  );
}

/** Names a set of radio rows, or with `inline` of chips, for screen readers. */
export function ChoiceGroup({
  label,
  inline,
  children,
}: {
  label: string;
  inline?: boolean;
  children: ReactNode;
}): ReactElement {
  return inline ? (
    <Row wrap role="radiogroup" aria-label={label}>
      {children}
    </Row>
  ) : (
    <Column gap={SPACE.sm} role="radiogroup" aria-label={label}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.row,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
  disabled: { opacity: 0.5 },
});
