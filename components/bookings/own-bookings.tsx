import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { Column } from "@/components/ui/layout";
import { useBookings, type BookingScope } from "@/lib/data/bookings";
import type { Booking } from "@/shared/contract";
import { BookingsByDay } from "./bookings-by-day";

type Props = {
  /** Keep it stable (`useCallback`). */
  onOpen: (booking: Booking) => void;
  /** Drawn above the chips. */
  news?: ReactNode;
  filterLabel: string;
  scopeLabel: (scope: BookingScope) => string;
  renderEmpty: (scope: BookingScope) => ReactElement;
  /** In place of the usual list of upcoming bookings. */
  Upcoming?: ComponentType<{ header: ReactElement; empty: ReactElement }>;
};

/** The signed-in person's upcoming or past bookings, under chips that count each. */
export function OwnBookings({
  onOpen,
  news,
  filterLabel,
  scopeLabel,
  renderEmpty,
  Upcoming,
}: Props): ReactElement {
  const [scope, setScope] = useState<BookingScope>("upcoming");
  const lists = {
    upcoming: useBookings("upcoming"),
    past: useBookings("past"),
  };
  const frame = {
    empty: renderEmpty(scope),
    header: (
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
    ),
  };
  return Upcoming && scope === "upcoming" ? (
    <Upcoming {...frame} />
  ) : (
    <BookingsByDay {...frame} pages={lists[scope]} onOpen={onOpen} />
  );
}
