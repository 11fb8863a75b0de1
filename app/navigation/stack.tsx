import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import type { StackParams } from "@/lib/navigation/screens";

export const Stack = createNativeStackNavigator<StackParams>();

/** Screens draw their own header, which follows the app's direction. */
export function StackNavigator({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {children}
    </Stack.Navigator>
  );
}

/** As a screen's `getId`: opening another booking gives a fresh screen, not the last one's state. */
export const byBookingId = ({
  params,
}: {
  params: { bookingId: string };
}): string => params.bookingId;
