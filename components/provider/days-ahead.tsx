import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListStrip } from "@/components/ui/list-strip";
import { PagedList } from "@/components/ui/paged-list";
import { RowContent } from "@/components/ui/row-content";
import { SPACE } from "@/constants/theme";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useBookings } from "@/lib/data/bookings";
import { useHeldTimes } from "@/lib/data/reservations";
import { bookingTime } from "@/lib/format/booking-time";
import { dayNumber, type Zone } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { ListedJob } from "./listed-job";

/** A job, or without one a held time. */
type Entry = Zone & { at: number; durationMinutes: number; job?: Booking };

/** Dashed, because it is not a job yet. */
function HeldTimeRow({ entry }: { entry: Entry }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const { at, durationMinutes } = entry;
  return (
    <Card
      style={[styles.held, { borderColor: colors.outline }]}
      testID="held-time"
    >
      <RowContent
        icon="calendar-lock-outline"
        tone="neutral"
        title={t("hours.range", {
          from: formats.time(at, entry),
          to: formats.time(at + durationMinutes * MINUTE, entry),
        })}
        caption={[t("provider.agenda.held"), formats.zoneNote(at, entry)]
          .filter(Boolean)
          .join(" · ")}
      />
    </Card>
  );
}

type Props = { header: ReactElement; empty: ReactElement };

/** Accepted jobs and held times, by day. */
export function DaysAhead({ header, empty }: Props): ReactElement {
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const jobs = useBookings("upcoming");
  const held = useHeldTimes();
  const entries = jobs.items
    ?.map((job): Entry => ({ ...job, at: bookingTime(job), job }))
    .concat(
      held.data?.map((time) => ({ ...time, at: Date.parse(time.at) })) ?? [],
    )
    .sort((one, other) => one.at - other.at);
  const dayOf = (entry?: Entry) => entry && dayNumber(entry.at, entry);

  return (
    <PagedList
      pages={{
        ...jobs,
        items: entries,
        refetch: () => Promise.all([jobs.refetch(), held.refetch()]),
      }}
      header={header}
      empty={empty}
      keyOf={({ job, at }) => job?.id ?? String(at)}
      renderItem={(entry, index) => (
        <Column>
          {dayOf(entry) !== dayOf(entries?.[index - 1]) && (
            <ListStrip label={formats.day(entry.at, entry, now)} />
          )}
          {entry.job ? (
            <ListedJob job={entry.job} />
          ) : (
            <HeldTimeRow entry={entry} />
          )}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  held: {
    paddingVertical: SPACE.md,
    borderStyle: "dashed",
    backgroundColor: "transparent",
  },
});
