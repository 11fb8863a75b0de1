import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import type { Booking } from "@/shared/contract";
import { JobTiming } from "./job-timing";

/** With `now`, it names its day. */
type Props = { job: Booking; now?: number };

export function ListedJob({ job, now }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <BookingListCard
      booking={job}
      now={now}
      onPress={({ id }) => navigation.navigate("Job", { bookingId: id })}
    >
      <JobTiming job={job} />
    </BookingListCard>
  );
}
