import { useMemo, useRef, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { LARGE_TEXT } from "@/constants/theme";
import type { TimeChoice } from "@/hooks/booking/use-time-choice";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import {
  dayStateOf,
  freeTimes,
  slotsByDay,
  type Availability,
} from "@/lib/booking/availability";
import { whenAt } from "@/lib/booking/when";
import { dayNumber } from "@/lib/format/time";
import { DAY, MINUTE } from "@/shared/durations";
import { slotRange } from "@/shared/slots";
import { ChosenTimeNote } from "./chosen-time-note";
import { DayCalendar } from "./day-calendar";
import { OtherTimeSheet } from "./other-time-sheet";
import { SlotGrid } from "./slot-grid";

/** Below this window height, the calendar would leave no room for slots. */
const ROOM_FOR_BOTH = 780;

type Props = {
  choice: TimeChoice;
  availability: Availability;
  /** An instant whose day shows first, in place of the earliest free one. */
  opensOn?: number;
  /** Scrolls a part to the top, so that the slots come into view. */
  onReveal: (part: View | null) => void;
};

export function TimePicker({
  choice,
  availability,
  opensOn,
  onReveal,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { height, fontScale } = useWindowDimensions();
  const tall = height >= ROOM_FOR_BOTH && fontScale <= LARGE_TEXT;
  const heading = useRef<View>(null);
  const calendar = useRef<View>(null);
  const [tappedDay, setTappedDay] = useState<number>();
  const [pickingOther, setPickingOther] = useState(false);
  const { byDay, free, range } = useMemo(
    () => ({
      byDay: slotsByDay(availability, now),
      free: freeTimes(availability, now),
      range: slotRange(availability.offsets, now),
    }),
    [availability, now],
  );

  const dayOf = (instant: number) => dayNumber(instant, availability);
  const label = (time: number) => formats.dayAndTime(time, availability, now);
  const choose = (time: number) => choice.change(whenAt(availability, time));
  const [earliest] = free;
  const chosen = choice.jobTime ?? undefined;
  const first = dayOf(range.first);
  const last = dayOf(range.last);
  const opening = opensOn ?? earliest ?? availability.slots[0]?.at ?? now;
  // A chosen time always shows its own day, even one outside the calendar.
  const day = chosen
    ? dayOf(chosen)
    : Math.max(first, tappedDay ?? dayOf(opening));
  const slots = byDay.get(day) ?? [];
  const sample =
    slots[Math.floor(slots.length / 2)]?.at ??
    range.suggested + (day - dayOf(range.suggested)) * DAY;
  const nextFree = free.find((time) => time > sample);
  const zoneNote = formats.zoneNote(sample, availability);

  /** Why the day has no free time, unless that is said already. */
  function lackOfDay(): "over" | "closed" | "full" | undefined {
    const state = dayStateOf(slots);
    if (state === "free" || day < first || day > last) return undefined;
    if (state === "closed") return day === dayOf(now) ? "over" : state;
    return earliest === undefined ? undefined : state;
  }
  const lack = lackOfDay();

  return (
    <>
      <ChosenTimeNote choice={choice} timeZone={availability.timeZone} />
      {earliest === undefined ? (
        <Banner
          tone="caution"
          message={t(
            availability.covered
              ? "booking.coverage.nothingFree"
              : "booking.coverage.none",
          )}
        />
      ) : (
        <Button
          compact
          variant="tinted"
          icon={earliest === chosen ? "check" : "clock-fast"}
          label={t("booking.when.earliest", { time: label(earliest) })}
          onPress={() => choose(earliest)}
        />
      )}
      <View ref={calendar} collapsable={false}>
        <DayCalendar
          first={first}
          last={last}
          today={dayOf(now)}
          chosen={day}
          stateOf={(each) => dayStateOf(byDay.get(each))}
          onChoose={(tapped) => {
            setTappedDay(tapped);
            if (tapped !== day && choice.when.time)
              choice.change({ scheduled: true });
            onReveal((tall ? calendar : heading).current);
          }}
        />
      </View>
      <View ref={heading} collapsable={false}>
        <Row wrap spread gap={0}>
          <AppText variant="strong" heading>
            {formats.wall(day * DAY, "fullDay")}
          </AppText>
          <Chip
            icon="clock-edit-outline"
            label={t("booking.when.other")}
            onPress={() => setPickingOther(true)}
          />
        </Row>
        {zoneNote && (
          <AppText variant="caption" tone="info">
            {zoneNote}
          </AppText>
        )}
      </View>
      {lack && (
        <Banner
          tone="neutral"
          icon="calendar-remove-outline"
          message={t(`booking.day.${lack}Hint`)}
        >
          {nextFree !== undefined && (
            <Chip
              label={t("booking.day.nextFree", { time: label(nextFree) })}
              onPress={() => choose(nextFree)}
            />
          )}
        </Banner>
      )}
      <SlotGrid
        slots={slots}
        zone={availability}
        chosen={chosen}
        onChoose={choose}
      />
      {pickingOther && (
        <OtherTimeSheet
          zone={availability}
          initial={chosen ?? sample}
          onClose={() => setPickingOther(false)}
          onChoose={(instant) => {
            setPickingOther(false);
            choose(instant);
          }}
        />
      )}
    </>
  );
}
