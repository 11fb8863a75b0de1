import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { Column } from "@/components/ui/layout";
import { useBookings, type BookingScope } from "@/lib/data/bookings";
import { BookingsByDay } from "./bookings-by-day";

type Props = Pick<
  ComponentProps<typeof BookingsByDay>,
  "onOpen" | "renderExtra"
> & {
  /** News that stands above the list. */
  news?: ReactNode;
  filterLabel: string;
  scopeLabel: (scope: BookingScope) => string;
  renderEmpty: (scope: BookingScope) => ReactElement;
};

/** The signed-in person's upcoming or past bookings, under chips that count each. */
export function OwnBookings({
  news,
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
        <Column>
          {news}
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
        </Column>
      }
    />
  );
}
