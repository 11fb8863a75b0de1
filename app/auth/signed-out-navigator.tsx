import type { ReactElement } from "react";
import { Stack, StackNavigator } from "@/app/navigation/stack";
import { EmergencyScreen } from "@/app/account/emergency-screen";
import { RegisterScreen } from "./register-screen";
import { SignInScreen } from "./sign-in-screen";

export function SignedOutNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="Register" getComponent={() => RegisterScreen} />
      <Stack.Screen name="Emergency" getComponent={() => EmergencyScreen} />
    </StackNavigator>
  );
}
