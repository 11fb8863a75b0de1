import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ACCOUNT_SCREENS } from "@/app/navigation/account-screens";
import { byBookingId, Stack, StackNavigator } from "@/app/navigation/stack";
import { renderTabBar, tabOptions } from "@/app/navigation/tab-bar";
import { useJobCardFeed, useJobCards } from "@/hooks/provider/use-job-cards";
import { usePositionReports } from "@/hooks/provider/use-position-reports";
import { useT } from "@/hooks/use-language";
import type { ProviderTabParams } from "@/lib/navigation/screens";
import { ChatScreen } from "@/app/account/chat-screen";
import { SettingsScreen } from "@/app/account/settings-screen";
import { AgendaScreen } from "./agenda-screen";
import { JobScreen } from "./job-screen";
import { ProviderHomeScreen } from "./provider-home-screen";
import { ProviderProfileScreen } from "./provider-profile-screen";

const Tabs = createBottomTabNavigator<ProviderTabParams>();

function ProviderTabs(): ReactElement {
  const t = useT();
  const { open } = useJobCards();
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
        options={tabOptions(t("common.tabs.agenda"), "calendar-clock")}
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
  useJobCardFeed();
  usePositionReports();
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
      {ACCOUNT_SCREENS}
    </StackNavigator>
  );
}
