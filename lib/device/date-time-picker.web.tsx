import { useState, type CSSProperties, type ReactElement } from "react";
import { toIso } from "@/shared/durations";
import type { WallTimePickerProps } from "./types";

const toFields = (wallTime: number) => ({
  date: toIso(wallTime).slice(0, 10),
  time: toIso(wallTime).slice(11, 16),
});

/** The browser's own date and time fields. */
export function WallTimePicker({
  value,
  onChange,
  labels,
  theme: { colors, scheme },
}: WallTimePickerProps): ReactElement {
  // A field is empty while half typed, and resetting it then would fight the typist.
  const [unfinished, setUnfinished] = useState<ReturnType<typeof toFields>>();
  const fields = unfinished ?? toFields(value);

  function change(part: "date" | "time", text: string): void {
    const next = { ...fields, [part]: text };
    const wallTime = Date.parse(`${next.date}T${next.time}:00Z`);
    setUnfinished(Number.isNaN(wallTime) ? next : undefined);
    if (!Number.isNaN(wallTime)) onChange(wallTime);
  }

  return (
    <div style={styles.row}>
      {(["date", "time"] as const).map((part) => (
        <label key={part} style={{ ...styles.label, color: colors.text }}>
          {labels[part]}
          <input
            type={part}
            value={fields[part]}
            max={part === "date" ? "9999-12-31" : undefined}
            onChange={(event) => change(part, event.target.value)}
            onBlur={() => setUnfinished(undefined)}
            style={{
              ...styles.input,
              color: colors.text,
              borderColor: colors.outline,
              outlineColor: colors.brand,
              colorScheme: scheme,
            }}
          />
        </label>
      ))}
    </div>
  );
}

const styles = {
  row: { display: "flex", flexWrap: "wrap", gap: 10 },
  label: {
    display: "grid",
    flex: "1 1 140px",
    gap: 6,
    font: "600 13px system-ui, sans-serif",
  },
  input: {
    boxSizing: "border-box",
    width: "100%",
    minHeight: 52,
    paddingInline: 12,
    borderWidth: 1,
    borderStyle: "solid",
    borderRadius: 12,
    background: "transparent",
    font: "600 16px system-ui, sans-serif",
  },
} satisfies Record<string, CSSProperties>;
