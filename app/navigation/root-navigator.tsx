import { NavigationContainer } from "@react-navigation/native";
import { Fragment, useMemo, type ReactElement } from "react";
import { SignedOutNavigator } from "@/app/auth/signed-out-navigator";
import { CustomerNavigator } from "@/app/customer/customer-navigator";
import { useSessionUser } from "@/lib/data/account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { KeepEmergencyContacts } from "@/lib/data/emergency";
import { useDirection, useT } from "@/hooks/use-language";
import { linkingFor } from "@/lib/navigation/linking";
import { navigationRef } from "@/lib/navigation/navigation-ref";
import type { Role } from "@/shared/vocabulary";
import { later, WithLaterParts } from "./later";
import { toNavigationTheme } from "./library-themes";
import { SignedInEffects } from "./signed-in-effects";

const ProviderNavigator = later("ProviderNavigator");
const OperatorNavigator = later("OperatorNavigator");

function navigatorFor(role: Role | undefined): ReactElement {
  if (role === "customer") return <CustomerNavigator />;
  if (role === "provider") return <ProviderNavigator />;
  if (role === "operator") return <OperatorNavigator />;
  return <SignedOutNavigator />;
}

export function RootNavigator(): ReactElement {
  const t = useT();
  const theme = useAppTheme();
  const direction = useDirection();
  const user = useSessionUser();
  const role = user?.role;
  const linking = useMemo(() => linkingFor(role), [role]);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const isStaff = role === "provider" || role === "operator";
  const WhenReady = isStaff ? WithLaterParts : Fragment;

  return (
    <WhenReady>
      <NavigationContainer
        // Nothing of one account's screens carries over to the next.
        key={`${user?.id} ${role}`}
        ref={navigationRef}
        linking={linking}
        direction={direction}
        theme={navigationTheme}
        documentTitle={{ formatter: () => t("common.appName") }}
      >
        {navigatorFor(role)}
        <KeepEmergencyContacts />
        {user && <SignedInEffects user={user} />}
      </NavigationContainer>
    </WhenReady>
  );
}
