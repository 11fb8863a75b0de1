import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ACCOUNT_SCREENS } from "@/app/navigation/account-screens";
import { later } from "@/app/navigation/later";
import { byBookingId, Stack, StackNavigator } from "@/app/navigation/stack";
import { renderTabBar, tabOptions } from "@/app/navigation/tab-bar";
import { useBookings } from "@/lib/data/bookings";
import { useSettleConfirms } from "@/lib/data/confirmations";
import { useT } from "@/hooks/use-language";
import type { CustomerTabParams } from "@/lib/navigation/screens";
import { HomeScreen } from "./home-screen";
import { MyBookingsScreen } from "./my-bookings-screen";

const Tabs = createBottomTabNavigator<CustomerTabParams>();

function CustomerTabs(): ReactElement {
  const t = useT();
  const upcoming = useBookings("upcoming");
  const past = useBookings("past");
  const unread = [...(upcoming.items ?? []), ...(past.items ?? [])].reduce(
    (sum, { unreadMessages }) => sum + unreadMessages,
    0,
  );
  useSettleConfirms();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Home"
        getComponent={() => HomeScreen}
        options={tabOptions(t("common.tabs.home"), "home-variant")}
      />
      <Tabs.Screen
        name="MyBookings"
        getComponent={() => MyBookingsScreen}
        options={tabOptions(
          t("common.tabs.myBookings"),
          "calendar-clock",
          upcoming.total,
          unread,
        )}
      />
      <Tabs.Screen
        name="Rewards"
        getComponent={() => later("RewardsScreen")}
        options={tabOptions(t("common.tabs.rewards"), "gift")}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => later("SettingsScreen")}
        options={tabOptions(t("common.tabs.settings"), "cog")}
      />
    </Tabs.Navigator>
  );
}

export function CustomerNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
      <Stack.Screen
        name="Booking"
        getComponent={() => later("BookingScreen")}
      />
      <Stack.Screen
        name="BookingStatus"
        getComponent={() => later("BookingStatusScreen")}
        getId={byBookingId}
      />
      <Stack.Screen
        name="Reschedule"
        getComponent={() => later("RescheduleScreen")}
        getId={byBookingId}
      />
      <Stack.Screen
        name="Chat"
        getComponent={() => later("ChatScreen")}
        getId={byBookingId}
      />
      <Stack.Screen
        name="Rate"
        getComponent={() => later("RateScreen")}
        getId={byBookingId}
      />
      <Stack.Screen
        name="PaymentMethods"
        getComponent={() => later("PaymentMethodsScreen")}
      />
      {ACCOUNT_SCREENS}
    </StackNavigator>
  );
}
