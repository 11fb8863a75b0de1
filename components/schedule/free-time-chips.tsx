import type { ReactElement } from "react";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { useFormats } from "@/hooks/use-formats";
import { dayNumber, type Zone } from "@/lib/format/time";

type Props = {
  times: number[];
  zone: Zone;
  now: number;
  /** The time that these stand in for. On its own day they need no date. */
  wanted?: number;
  onChoose: (time: number) => void;
};

export function FreeTimeChips({
  times,
  zone,
  now,
  wanted,
  onChoose,
}: Props): ReactElement {
  const formats = useFormats();
  const sameDay = times.every(
    (time) => wanted && dayNumber(time, zone) === dayNumber(wanted, zone),
  );
  return (
    <Row wrap grow testID="free-times">
      {times.map((time) => (
        <Chip
          key={time}
          label={
            sameDay
              ? formats.time(time, zone)
              : formats.dayAndTime(time, zone, now)
          }
          onPress={() => onChoose(time)}
        />
      ))}
    </Row>
  );
}
