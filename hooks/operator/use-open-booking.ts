import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useCallback } from "react";
import { bookingTime } from "@/lib/format/booking-time";
import { dayNumber } from "@/lib/format/time";
import { dateOfDay } from "@/lib/hours/dates";
import type { BookingBesideParams } from "@/lib/navigation/screens";
import type { Booking } from "@/shared/contract";
import { useDesktop } from "./use-desktop";

type BookingOpener = {
  /** The booking that is open beside this screen. */
  besideId: string | undefined;
  /** Beside this screen on a desktop, and over it otherwise. */
  open: (bookingId: string) => void;
  close: () => void;
};

export function useOpenBooking(): BookingOpener {
  const navigation = useNavigation();
  const params: BookingBesideParams | undefined = useRoute().params;
  const desktop = useDesktop();
  const open = useCallback(
    (bookingId: string) =>
      desktop
        ? navigation.dispatch(CommonActions.setParams({ bookingId }))
        : navigation.navigate("BookingDetails", { bookingId }),
    [desktop, navigation],
  );
  return {
    besideId: desktop ? params?.bookingId : undefined,
    open,
    close: () =>
      navigation.dispatch(CommonActions.setParams({ bookingId: undefined })),
  };
}

/** Leaves a form for the booking that it made: on a desktop, beside its day in the diary. */
export function useShowInDiary(): (booking: Booking) => void {
  const navigation = useNavigation();
  const desktop = useDesktop();
  return (booking) => {
    const bookingId = booking.id;
    const date = dateOfDay(dayNumber(bookingTime(booking), booking));
    navigation.dispatch(
      desktop
        ? StackActions.popTo("OperatorDrawer", {
            screen: "Diary",
            params: { date, bookingId },
          })
        : StackActions.replace("BookingDetails", { bookingId }),
    );
  };
}
