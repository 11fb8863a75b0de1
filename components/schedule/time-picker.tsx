import { useRef, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { LARGE_TEXT } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { dayNumber, type Zone } from "@/lib/format/time";
import { DAY, HOUR, MINUTE } from "@/shared/durations";
import { slotRange, slotsOfDay } from "@/shared/slots";
import { DayCalendar } from "./day-calendar";
import { OtherTimeSheet } from "./other-time-sheet";
import { SlotGrid } from "./slot-grid";

/** Below this window height, the calendar would leave no room for slots. */
const ROOM_FOR_BOTH = 780;

type Props = {
  zone: Zone;
  chosen?: number;
  /** An instant whose day shows first, in place of the earliest. */
  opensOn?: number;
  onChoose: (instant: number) => void;
  /** Another day was tapped, so the time chosen before no longer stands. */
  onClear: () => void;
  /** Scrolls a part to the top, so that the slots come into view. */
  onReveal: (part: View | null) => void;
};

export function TimePicker({
  zone,
  chosen,
  opensOn = 0,
  onChoose,
  onClear,
  onReveal,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { height, fontScale } = useWindowDimensions();
  const tall = height >= ROOM_FOR_BOTH && fontScale <= LARGE_TEXT;
  const heading = useRef<View>(null);
  const calendar = useRef<View>(null);
  const [tappedDay, setTappedDay] = useState(dayNumber(opensOn, zone));
  const [pickingOther, setPickingOther] = useState(false);
  const range = slotRange(zone.offsets, now);
  const first = dayNumber(range.first, zone);
  const last = dayNumber(range.last, zone);
  const wanted = chosen === undefined ? tappedDay : dayNumber(chosen, zone);
  const day = Math.min(last, Math.max(first, wanted));
  const slots = slotsOfDay(zone.offsets, day, now);
  const sample = slots[Math.floor(slots.length / 2)] ?? now + HOUR;
  const zoneNote = formats.zoneNote(sample, zone);

  return (
    <>
      <Row wrap>
        <Chip
          icon="clock-fast"
          label={t("booking.when.earliest", {
            time: formats.dayAndTime(range.suggested, zone, now),
          })}
          onPress={() => onChoose(range.suggested)}
        />
        <Chip
          icon="clock-edit-outline"
          label={t("booking.when.other")}
          onPress={() => setPickingOther(true)}
        />
      </Row>
      <View ref={calendar} collapsable={false}>
        <DayCalendar
          first={first}
          last={last}
          today={dayNumber(now, zone)}
          chosen={day}
          onChoose={(tapped) => {
            setTappedDay(tapped);
            if (tapped !== wanted) onClear();
            onReveal((tall ? calendar : heading).current);
          }}
        />
      </View>
      <View ref={heading} collapsable={false}>
        <AppText variant="strong" heading>
          {formats.wall(day * DAY, "fullDay")}
        </AppText>
        {zoneNote && (
          <AppText variant="caption" tone="info">
            {zoneNote}
          </AppText>
        )}
      </View>
      <SlotGrid slots={slots} zone={zone} chosen={chosen} onChoose={onChoose} />
      {pickingOther && (
        <OtherTimeSheet
          zone={zone}
          initial={chosen ?? sample}
          onClose={() => setPickingOther(false)}
          onChoose={(instant) => {
            setPickingOther(false);
            onChoose(instant);
          }}
        />
      )}
    </>
  );
}
