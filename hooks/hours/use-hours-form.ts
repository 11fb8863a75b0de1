import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { serverNow } from "@/lib/clock/server-clock";
import {
  fetchAffectedTimes,
  type HoursOwner,
  type Timetable,
} from "@/lib/data/hours";
import { recentDates } from "@/lib/hours/dates";
import { sameHours } from "@/lib/hours/week";
import type { AffectedTime, Hours } from "@/shared/contract";

type Options = {
  owner: HoursOwner;
  stored: Timetable;
  /** Is given only the parts that were edited. */
  save: (changes: Partial<Timetable>) => Promise<unknown>;
  onSaved?: () => void;
};

export type HoursForm = Timetable & {
  whose: "firm" | "provider";
  edited: boolean;
  setHours: (hours: Hours) => void;
  markDates: (dates: string[], off: boolean) => void;
  /** The hours that another device saved while these were being edited. */
  savedElsewhere?: Hours;
  /** What the change would do to booked times. While it is set, `saveAnyway` goes ahead. */
  affected?: AffectedTime[];
  /** Saves the edits, or a preset, unless that affects a booked time. */
  submit: (preset?: { hours: Hours }) => void;
  saveAnyway: () => void;
  keepEditing: () => void;
  saving: boolean;
  error: unknown;
};

/** Dates are kept as marks on the stored ones, so that two devices' changes both survive. */
type Edits = {
  week?: { hours: Hours; basedOn: Hours };
  marks?: Record<string, boolean>;
};

export function useHoursForm({
  owner,
  stored,
  save,
  onSaved,
}: Options): HoursForm {
  const [{ week, marks = {} }, setEdits] = useState<Edits>({});
  const hours = week ? week.hours : stored.hours;
  const dates = [...new Set([...stored.dates, ...Object.keys(marks)])]
    .filter((date) => marks[date] ?? true)
    .sort();
  const edits: Partial<Timetable> = {
    ...(week && { hours }),
    ...(dates.join() !== [...stored.dates].sort().join() && {
      dates: recentDates(dates, serverNow()),
    }),
  };

  const attempt = useMutation({
    mutationFn: async (input: {
      changes: Partial<Timetable>;
      warned?: boolean;
    }) => {
      const affected = input.warned
        ? []
        : await fetchAffectedTimes(owner, input.changes);
      if (affected.length > 0) return affected;
      await save(input.changes);
      setEdits({});
      onSaved?.();
      return undefined;
    },
  });

  function edit(change: Edits): void {
    if (attempt.isPending) return;
    attempt.reset();
    setEdits({ week, marks, ...change });
  }
  const setHours = (next: Hours) =>
    edit({
      week: { hours: next, basedOn: week ? week.basedOn : stored.hours },
    });
  const hoursDiffer = !sameHours(hours, stored.hours);

  return {
    whose: owner === "firm" ? "firm" : "provider",
    hours,
    dates,
    edited: hoursDiffer || "dates" in edits,
    setHours,
    markDates: (marked, off) =>
      edit({
        marks: {
          ...marks,
          ...Object.fromEntries(marked.map((date) => [date, off])),
        },
      }),
    savedElsewhere:
      week && hoursDiffer && !sameHours(week.basedOn, stored.hours)
        ? stored.hours
        : undefined,
    affected: attempt.data,
    submit: (preset) => {
      if (preset) setHours(preset.hours);
      attempt.mutate({ changes: { ...edits, ...preset } });
    },
    saveAnyway: () => attempt.mutate({ changes: edits, warned: true }),
    keepEditing: attempt.reset,
    saving: attempt.isPending,
    error: attempt.error,
  };
}
