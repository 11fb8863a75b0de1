import type { DrawerScreenProps } from "@react-navigation/drawer";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

// Parameters appear in web addresses: ids and short flags only, never anything personal.

export type CustomerTabParams = {
  Home: undefined;
  MyBookings: undefined;
  Rewards: undefined;
  Settings: undefined;
};

export type ProviderTabParams = {
  ProviderHome: undefined;
  Agenda: undefined;
  ProviderProfile: undefined;
  Settings: undefined;
};

/** On a desktop, a booking opens beside the screen that lists it. */
export type BookingBesideParams = { bookingId?: string };

export type OperatorDrawerParams = {
  Attention: BookingBesideParams | undefined;
  Diary: (BookingBesideParams & { date?: string }) | undefined;
  FindBookings: BookingBesideParams | undefined;
  Providers: BookingBesideParams | undefined;
  People: undefined;
  Takings: undefined;
  Unpaid: BookingBesideParams | undefined;
  ServiceTypes: undefined;
  Coupons: undefined;
  EmergencyContacts: undefined;
  FirmSettings: undefined;
  Setup: undefined;
  Settings: undefined;
};

/** Every stack screen. Each role's navigator registers its own share of them. */
export type StackParams = {
  SignIn: undefined;
  Register: { setup?: string } | undefined;

  Emergency: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  Chat: { bookingId: string };

  CustomerTabs: NavigatorScreenParams<CustomerTabParams> | undefined;
  Booking: { serviceTypeId: string; againOf?: string };
  BookingStatus: { bookingId: string };
  Reschedule: { bookingId: string; at?: string };
  Rate: { bookingId: string };
  PaymentMethods: undefined;

  ProviderTabs: NavigatorScreenParams<ProviderTabParams> | undefined;
  Job: { bookingId: string };
  WorkingHours: undefined;
  AlertCheck: undefined;

  OperatorDrawer: NavigatorScreenParams<OperatorDrawerParams> | undefined;
  BookingDetails: { bookingId: string };
  MoveBooking: { bookingId: string };
  CallerBooking: { againOf?: string } | undefined;
  ProviderHours: { userId: string };
  OpeningHours: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type SectionProps<Name extends keyof OperatorDrawerParams> =
  CompositeScreenProps<
    DrawerScreenProps<OperatorDrawerParams, Name>,
    ScreenProps<"OperatorDrawer">
  >;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
