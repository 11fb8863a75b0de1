import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ACCOUNT_SCREENS } from "@/app/navigation/account-screens";
import { byBookingId, Stack, StackNavigator } from "@/app/navigation/stack";
import { renderTabBar, tabOptions } from "@/app/navigation/tab-bar";
import { useDuty } from "@/hooks/provider/use-duty";
import { useOffers } from "@/hooks/provider/use-offers";
import { useT } from "@/hooks/use-language";
import { useBookings } from "@/lib/data/bookings";
import type { ProviderTabParams } from "@/lib/navigation/screens";
import { ChatScreen } from "@/app/account/chat-screen";
import { SettingsScreen } from "@/app/account/settings-screen";
import { AgendaScreen } from "./agenda-screen";
import { AlertCheckScreen } from "./alert-check-screen";
import { JobScreen } from "./job-screen";
import { ProviderHomeScreen } from "./provider-home-screen";
import { ProviderProfileScreen } from "./provider-profile-screen";
import { WorkingHoursScreen } from "./working-hours-screen";

const Tabs = createBottomTabNavigator<ProviderTabParams>();

function ProviderTabs(): ReactElement {
  const t = useT();
  const { open } = useOffers();
  const { items: jobs = [] } = useBookings("upcoming");
  const { items: past = [] } = useBookings("past");
  const unread = [...jobs, ...past].reduce(
    (sum, job) => sum + job.unreadMessages,
    0,
  );
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="ProviderHome"
        getComponent={() => ProviderHomeScreen}
        options={tabOptions(t("common.tabs.home"), "home-variant", open.length)}
      />
      <Tabs.Screen
        name="Agenda"
        getComponent={() => AgendaScreen}
        options={tabOptions(
          t("common.tabs.agenda"),
          "calendar-clock",
          0,
          unread,
        )}
      />
      <Tabs.Screen
        name="ProviderProfile"
        getComponent={() => ProviderProfileScreen}
        options={tabOptions(t("common.tabs.profile"), "account")}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={tabOptions(t("common.tabs.settings"), "cog")}
      />
    </Tabs.Navigator>
  );
}

export function ProviderNavigator(): ReactElement {
  useDuty();
  return (
    <StackNavigator>
      <Stack.Screen name="ProviderTabs" component={ProviderTabs} />
      <Stack.Screen
        name="Job"
        getComponent={() => JobScreen}
        getId={byBookingId}
      />
      <Stack.Screen
        name="Chat"
        getComponent={() => ChatScreen}
        getId={byBookingId}
      />
      <Stack.Screen
        name="WorkingHours"
        getComponent={() => WorkingHoursScreen}
      />
      <Stack.Screen name="AlertCheck" getComponent={() => AlertCheckScreen} />
      {ACCOUNT_SCREENS}
    </StackNavigator>
  );
}
