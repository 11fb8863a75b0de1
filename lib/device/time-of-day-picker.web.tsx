import { useState, type CSSProperties, type ReactElement } from "react";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { timeOfDay, wallTimeOf } from "@/lib/hours/week";
import type { TimeOfDayPickerProps } from "./types";

/** The browser's own time field. */
export function TimeOfDayPicker({
  value,
  onChange,
  label,
  theme: { colors, scheme },
}: TimeOfDayPickerProps): ReactElement {
  // The field has no value while half typed, and resetting it then would fight the typist.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type="time"
      aria-label={label}
      value={halfTyped ? "" : timeOfDay(wallTimeOf(value))}
      onChange={({ target }) => {
        setHalfTyped(!target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setHalfTyped(false)}
      style={{
        ...FIELD,
        color: colors.text,
        border: `1px solid ${colors.outline}`,
        outlineColor: colors.brand,
        colorScheme: scheme,
      }}
    />
  );
}

const FIELD: CSSProperties = {
  boxSizing: "border-box",
  flex: "1 1 7em",
  minWidth: 0,
  minHeight: SIZE.target,
  paddingInline: SPACE.sm,
  borderRadius: RADIUS.control,
  background: "transparent",
  font: "600 16px system-ui, sans-serif",
};
