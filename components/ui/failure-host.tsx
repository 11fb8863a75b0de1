import { useEffect, type ReactElement } from "react";
import { Alert, Platform } from "react-native";
import { useT } from "@/hooks/use-language";
import { failureCode, failureText, wasRefused } from "@/lib/api/failure";
import {
  forgetUnshownFailure,
  useUnshownFailure,
} from "@/lib/writes/unshown-failures";
import { Banner } from "./banner";
import { Button } from "./button";
import { Sheet } from "./sheet";

type Words = { title: string; message: string; dismiss: string };

/** The system's alert, since iOS cannot present a sheet beside one that is open. */
function PhoneAlert({ title, message, dismiss }: Words): null {
  useEffect(() => {
    Alert.alert(title, message, [{ text: dismiss }]);
    forgetUnshownFailure();
  }, [title, message, dismiss]);
  return null;
}

function BrowserAlert({ title, message, dismiss }: Words): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={forgetUnshownFailure}
      footer={<Button label={dismiss} onPress={forgetUnshownFailure} />}
    >
      <Banner tone="bad" message={message} />
    </Sheet>
  );
}

const FailureAlert = Platform.OS === "web" ? BrowserAlert : PhoneAlert;

/** Shows a failure whose own button or sheet has gone, until it is dismissed. */
export function FailureHost(): ReactElement | null {
  const t = useT();
  const error = useUnshownFailure((state) => state.error);
  // Sign-in explains a session that has ended.
  if (!error || failureCode(error) === "unauthenticated") return null;
  return (
    <FailureAlert
      title={t(
        wasRefused(error) ? "common.write.refused" : "common.write.unconfirmed",
      )}
      message={failureText(error, t)}
      dismiss={t("common.dismiss")}
    />
  );
}
