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
      WorkingHours: "profile/hours",
      AlertCheck: "profile/alerts",
      Chat: "bookings/:bookingId/chat",
    },
  },
  operator: {
    initialRouteName: "OperatorDrawer",
    screens: {
      ...ACCOUNT_PATHS,
      OperatorDrawer: {
        screens: {
          Diary: "",
          Attention: "attention",
          FindBookings: "bookings",
          People: "people",
          Takings: "takings",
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
      BookingDetails: "bookings/:bookingId",
      MoveBooking: "bookings/:bookingId/move",
      CallerBooking: "book",
      ProviderHours: "providers/:userId/hours",
      OpeningHours: "firm/hours",
    },
  },
};

const SCHEME = "homeservices://";

/** A path that was asked for while signed out, and needs an account. */
let awaitingSignIn: string | undefined;
/** Where a phone's next navigator opens. Until an account changes, that is the link that launched the app. */
let nextUrl: string | null | undefined;

/** Call when the account changes: the next one opens at a link that waited for it, and never where the last one stopped. */
export function restartLinks(signedIn: boolean): void {
  const path = signedIn ? awaitingSignIn : undefined;
  awaitingSignIn = undefined;
  if (Platform.OS === "web") history.replaceState(null, "", path ?? "/app/");
  else nextUrl = path ? SCHEME + path : null;
}

/** Screens have addresses: under /app in a browser, and under homeservices:// on a phone. */
export function linkingFor(
  role: Role | undefined,
): LinkingOptions<StackParams> {
  return {
    prefixes: [SCHEME],
    config: {
      ...PATHS[role ?? "signedOut"],
      path: Platform.OS === "web" ? "app" : undefined,
    },
    ...(nextUrl !== undefined && { getInitialURL: () => nextUrl }),
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(
        // The server prints /app/?setup=CODE for the first operator.
        path.replace(/^(\/app)?\/?\?setup=/, "$1/register?setup="),
        config,
      );
      if (!state && !role) awaitingSignIn = path;
      return state;
    },
  };
}
