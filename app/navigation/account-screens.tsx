import { ChangePasswordScreen } from "@/app/account/change-password-screen";
import { EditProfileScreen } from "@/app/account/edit-profile-screen";
import { EmergencyScreen } from "@/app/account/emergency-screen";
import { Stack } from "./stack";

/** The stack screens that Settings opens, for every role. */
export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
    <Stack.Screen
      name="ChangePassword"
      getComponent={() => ChangePasswordScreen}
    />
    <Stack.Screen name="Emergency" getComponent={() => EmergencyScreen} />
  </>
);
