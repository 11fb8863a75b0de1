import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { ACCOUNT_SCREENS } from "@/app/navigation/account-screens";
import { byBookingId, Stack, StackNavigator } from "@/app/navigation/stack";
import { DrawerMenu } from "@/components/operator/drawer-menu";
import { useT } from "@/hooks/use-language";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";
import { SettingsScreen } from "@/app/account/settings-screen";
import { BookingHistoryScreen } from "./booking-history-screen";
import { CouponsScreen } from "./coupons-screen";
import { EmergencyContactsScreen } from "./emergency-contacts-screen";
import { FirmSettingsScreen } from "./firm-settings-screen";
import { OpenBookingsScreen } from "./open-bookings-screen";
import { ProvidersScreen } from "./providers-screen";
import { ServiceTypesScreen } from "./service-types-screen";
import { SetupScreen } from "./setup-screen";
import { UnpaidScreen } from "./unpaid-screen";

const Drawer = createDrawerNavigator<OperatorDrawerParams>();

function OperatorDrawer(): ReactElement {
  const t = useT();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: { width: 280 },
        overlayAccessibilityLabel: t("common.close"),
      }}
    >
      <Drawer.Screen name="Diary" getComponent={() => OpenBookingsScreen} />
      <Drawer.Screen
        name="ServiceTypes"
        getComponent={() => ServiceTypesScreen}
      />
      <Drawer.Screen name="Providers" getComponent={() => ProvidersScreen} />
      <Drawer.Screen name="Coupons" getComponent={() => CouponsScreen} />
      <Drawer.Screen
        name="EmergencyContacts"
        getComponent={() => EmergencyContactsScreen}
      />
      <Drawer.Screen name="Unpaid" getComponent={() => UnpaidScreen} />
      <Drawer.Screen
        name="FirmSettings"
        getComponent={() => FirmSettingsScreen}
      />
      <Drawer.Screen name="Setup" getComponent={() => SetupScreen} />
      <Drawer.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Drawer.Navigator>
  );
}

export function OperatorNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="OperatorDrawer" component={OperatorDrawer} />
      <Stack.Screen
        name="BookingDetails"
        getComponent={() => BookingHistoryScreen}
        getId={byBookingId}
      />
      {ACCOUNT_SCREENS}
    </StackNavigator>
  );
}
