import { useNavigation } from "@react-navigation/native";
import { confirmOf, dispatchConfirm, draftAgain } from "@/lib/booking/drafts";
import type { When } from "@/lib/booking/when";
import type { Booking } from "@/shared/contract";

type OpenForm = {
  book: (serviceTypeId: string) => void;
  bookAgain: (booking: Booking, when?: When) => void;
};

/** The deliberate ways into the booking form. */
export function useOpenForm(): OpenForm {
  const navigation = useNavigation();

  function book(serviceTypeId: string, againOf?: string): void {
    // Otherwise the form would give way to the booking that it made last.
    if (confirmOf(serviceTypeId).phase === "booked")
      dispatchConfirm(serviceTypeId, { type: "dismissed" });
    navigation.navigate("Booking", {
      serviceTypeId,
      ...(againOf && { againOf }),
    });
  }

  return {
    book,
    bookAgain: (booking, when) => {
      draftAgain(booking, when);
      book(booking.serviceTypeId, booking.id);
    },
  };
}
