import { CommonActions, useNavigation } from "@react-navigation/native";

/** Leaves a form for a booking's status, so that Back leads to the tabs and never to a spent form. */
export function useOpenStatus(): (bookingId: string) => void {
  const navigation = useNavigation();
  return (bookingId) =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { name: "BookingStatus", params: { bookingId } },
        ],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
}
