import {
  useId,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDirection } from "@/hooks/use-language";
import { codePointCount } from "@/shared/limits";
import { AppText } from "./app-text";
import { Column, Row } from "./layout";

export type TextFieldProps = Omit<TextInputProps, "style" | "maxLength"> & {
  label: string;
  /** Keeps the label for screen readers alone, as in a chat's composer. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a count of code points. Typing past it is allowed, so that nothing pasted is cut off. */
  limit?: number;
  /** For phone numbers, codes and amounts. */
  ltr?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  labelHidden,
  error,
  hint,
  limit,
  ltr,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { fontFamily } = useTheme().fonts.default;
  const direction = useDirection();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;
  const length = codePointCount(input.value ?? "");
  const restingEdge = focused ? colors.brand : colors.outline;
  const edge = error ? tones.bad.ink : restingEdge;

  return (
    <Column gap={6}>
      {!labelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          {...(Platform.OS === "web" && {
            "aria-invalid": Boolean(error),
            "aria-describedby": note ? noteId : undefined,
          })}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline &&
              (labelHidden ? styles.composer : styles.multiline),
            {
              color: colors.text,
              fontFamily,
              textAlign: direction === "rtl" ? "right" : "left",
              writingDirection: ltr ? "ltr" : "auto",
            },
          ]}
        />
        {trailing}
      </View>
      {(Boolean(note) || limit !== undefined) && (
        <Row style={styles.notes}>
          <Column grow>
            {note ? (
              <AppText
                key={error ? "error" : "hint"}
                id={noteId}
                role={error ? "alert" : undefined}
                aria-live={error ? "polite" : undefined}
                variant="caption"
                tone={error ? "bad" : "neutral"}
              >
                {note}
              </AppText>
            ) : null}
          </Column>
          {limit !== undefined && (
            <AppText
              variant="caption"
              tone={length > limit ? "bad" : "neutral"}
            >
              {`${length}/${limit}`}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
  // A long draft must leave room for the thread above an open keyboard.
  composer: { maxHeight: 130 },
  notes: { alignItems: "flex-start" },
});
