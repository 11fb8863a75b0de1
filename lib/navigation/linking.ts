import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from "@react-navigation/native";
import { Platform } from "react-native";
import type { Role } from "@/shared/vocabulary";
import type { StackParams } from "./screens";

type Paths = {
  initialRouteName: keyof StackParams;
  screens: PathConfigMap<StackParams>;
};

const ACCOUNT_PATHS = {
  Emergency: "emergency",
  EditProfile: "settings/profile",
  ChangePassword: "settings/password",
};

const PATHS: Record<Role | "signedOut", Paths> = {
  signedOut: {
    initialRouteName: "SignIn",
    screens: { SignIn: "", Register: "register", Emergency: "emergency" },
  },
  customer: {
    initialRouteName: "CustomerTabs",
    screens: {
      ...ACCOUNT_PATHS,
      CustomerTabs: {
        screens: {
          Home: "",
          MyBookings: "bookings",
          Rewards: "rewards",
          Settings: "settings",
        },
      },
      Booking: "book/:serviceTypeId",
      BookingStatus: "bookings/:bookingId",
      Reschedule: "bookings/:bookingId/reschedule",
      Chat: "bookings/:bookingId/chat",
      Rate: "bookings/:bookingId/rate",
      PaymentMethods: "cards",
    },
  },
  provider: {
    initialRouteName: "ProviderTabs",
    screens: {
      ...ACCOUNT_PATHS,
      ProviderTabs: {
        screens: {
          ProviderHome: "",
          Agenda: "agenda",
          ProviderProfile: "profile",
          Settings: "settings",
        },
      },
      Job: "bookings/:bookingId",
      Chat: "bookings/:bookingId/chat",
    },
  },
  operator: {
    initialRouteName: "OperatorDrawer",
    screens: {
      ...ACCOUNT_PATHS,
      OperatorDrawer: {
        screens: {
          OpenBookings: "",
          ServiceTypes: "services",
          Providers: "providers",
          Coupons: "coupons",
          EmergencyContacts: "emergency-contacts",
          Unpaid: "unpaid",
          FirmSettings: "firm",
          Setup: "setup",
          Settings: "settings",
        },
      },
      BookingHistory: "bookings/:bookingId",
    },
  },
};

/** Screens have addresses: under /app in a browser, and under homeservices:// on a phone. */
export function linkingFor(
  role: Role | undefined,
): LinkingOptions<StackParams> {
  return {
    prefixes: ["homeservices://"],
    config: {
      ...PATHS[role ?? "signedOut"],
      path: Platform.OS === "web" ? "app" : undefined,
    },
    // The server prints /app/?setup=CODE for the first operator.
    getStateFromPath: (path, config) =>
      getStateFromPath(
        path.replace(/^(\/app)?\/?\?setup=/, "$1/register?setup="),
        config,
      ),
  };
}
