import { useState, type ComponentProps, type ReactElement } from "react";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { useBookings } from "@/lib/data/bookings";
import type { BookingScope } from "@/lib/query/keys";
import { BookingsByDay } from "./bookings-by-day";

type Props = Pick<
  ComponentProps<typeof BookingsByDay>,
  "onOpen" | "renderExtra"
> & {
  filterLabel: string;
  scopeLabel: (scope: BookingScope) => string;
  renderEmpty: (scope: BookingScope) => ReactElement;
};

/** The signed-in person's upcoming or past bookings, under chips that count each. */
export function OwnBookings({
  filterLabel,
  scopeLabel,
  renderEmpty,
  ...rows
}: Props): ReactElement {
  const [scope, setScope] = useState<BookingScope>("upcoming");
  const lists = {
    upcoming: useBookings("upcoming"),
    past: useBookings("past"),
  };
  return (
    <BookingsByDay
      {...rows}
      pages={lists[scope]}
      empty={renderEmpty(scope)}
      header={
        <ChoiceGroup inline label={filterLabel}>
          {(["upcoming", "past"] as const).map((each) => (
            <Chip
              key={each}
              label={scopeLabel(each)}
              count={lists[each].total}
              selected={each === scope}
              onPress={() => setScope(each)}
            />
          ))}
        </ChoiceGroup>
      }
    />
  );
}
