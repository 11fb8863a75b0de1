import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import { t } from "@/lib/i18n";
import type { Address } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { showToast } from "./toast";

/** Android 11 and later answer `canOpenURL("tel:")` with false even when it works, so this just tries. */
function tryToOpen(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

/** Keeps what a dialler can use; a bare # would end the URL. */
const dialable = (number: string): string =>
  number.replace(/[^\d+*#]/g, "").replaceAll("#", "%23");

/** The person still has to press Call. Each of these gives false where no app can take it. */
export const openDialler = (number: string): Promise<boolean> =>
  tryToOpen(`tel:${dialable(number)}`);

export const openSms = (number: string): Promise<boolean> =>
  tryToOpen(`sms:${dialable(number)}`);

/** Goes by the pin. An approximate one is not the door, so the maps app then looks up the typed address. */
export async function openInMaps({
  lat,
  lng,
  label,
  approximate,
}: Point & Partial<Address>): Promise<boolean> {
  const pin = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const typed = approximate && label ? encodeURIComponent(label) : undefined;
  if (Platform.OS === "ios") return tryToOpen(`maps://?daddr=${typed ?? pin}`);
  if (Platform.OS === "android")
    return tryToOpen(`geo:${pin}?q=${typed ?? pin}`);
  // Browsers have no maps app. A new tab leaves this one reporting the trip.
  const page = typed ? `search?query=${typed}` : `directions?to=${pin}`;
  window.open(
    `https://www.openstreetmap.org/${page}`,
    "_blank",
    "noopener,noreferrer",
  );
  return true;
}

/** Says so when no app on the phone takes one of the links above. */
export async function handOver(opening: Promise<boolean>): Promise<void> {
  if (!(await opening)) showToast(t("common.noApp"));
}

/** Undefined in a browser, where a page cannot open its own permissions. */
export const openSystemSettings: (() => Promise<void>) | undefined =
  Platform.OS === "web" ? undefined : openSettings;
