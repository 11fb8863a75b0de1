import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SettingsScreen } from "@/app/account/settings-screen";
import { ACCOUNT_SCREENS } from "@/app/navigation/account-screens";
import { byBookingId, Stack, StackNavigator } from "@/app/navigation/stack";
import { DrawerMenu } from "@/components/operator/drawer-menu";
import { useAttentionRing } from "@/hooks/operator/use-attention-ring";
import { useDesktop } from "@/hooks/operator/use-desktop";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import type { OperatorDrawerParams } from "@/lib/navigation/screens";
import { AttentionScreen } from "./attention-screen";
import { BookingDetailsScreen } from "./booking-details-screen";
import { CallerBookingScreen } from "./caller-booking-screen";
import { CouponsScreen } from "./coupons-screen";
import { DiaryScreen } from "./diary-screen";
import { EmergencyContactsScreen } from "./emergency-contacts-screen";
import { FindBookingsScreen } from "./find-bookings-screen";
import { FirmSettingsScreen } from "./firm-settings-screen";
import { MoveBookingScreen } from "./move-booking-screen";
import { OpeningHoursScreen } from "./opening-hours-screen";
import { PeopleScreen } from "./people-screen";
import { ProviderHoursScreen } from "./provider-hours-screen";
import { ProvidersScreen } from "./providers-screen";
import { ServiceTypesScreen } from "./service-types-screen";
import { SetupScreen } from "./setup-screen";
import { TakingsScreen } from "./takings-screen";
import { UnpaidScreen } from "./unpaid-screen";

const Drawer = createDrawerNavigator<OperatorDrawerParams>();

function OperatorDrawer(): ReactElement {
  const t = useT();
  const { colors } = useAppTheme();
  const desktop = useDesktop();
  useAttentionRing();
  return (
    <Drawer.Navigator
      initialRouteName="Diary"
      backBehavior="initialRoute"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: desktop ? "permanent" : "front",
        // In a browser a permanent drawer is part of a row, which right to left mirrors by itself.
        drawerPosition: desktop && Platform.OS === "web" ? "left" : undefined,
        drawerStyle: desktop
          ? { width: 232, borderEndWidth: 1, borderEndColor: colors.line }
          : { width: 280 },
        overlayAccessibilityLabel: t("common.close"),
      }}
    >
      <Drawer.Screen name="Attention" component={AttentionScreen} />
      <Drawer.Screen name="Diary" component={DiaryScreen} />
      <Drawer.Screen name="FindBookings" component={FindBookingsScreen} />
      <Drawer.Screen name="Providers" component={ProvidersScreen} />
      <Drawer.Screen name="People" component={PeopleScreen} />
      <Drawer.Screen name="Takings" component={TakingsScreen} />
      <Drawer.Screen name="Unpaid" component={UnpaidScreen} />
      <Drawer.Screen name="ServiceTypes" component={ServiceTypesScreen} />
      <Drawer.Screen name="Coupons" component={CouponsScreen} />
      <Drawer.Screen
        name="EmergencyContacts"
        component={EmergencyContactsScreen}
      />
      <Drawer.Screen name="FirmSettings" component={FirmSettingsScreen} />
      <Drawer.Screen name="Setup" component={SetupScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

export function OperatorNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="OperatorDrawer" component={OperatorDrawer} />
      <Stack.Screen
        name="BookingDetails"
        component={BookingDetailsScreen}
        getId={byBookingId}
      />
      <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
      <Stack.Screen name="CallerBooking" component={CallerBookingScreen} />
      <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
      <Stack.Screen name="ProviderHours" component={ProviderHoursScreen} />
      {ACCOUNT_SCREENS}
    </StackNavigator>
  );
}
