import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "@/lib/api";
import type { Address } from "@/shared/contract";
import type { Point } from "@/shared/distance";

const KEY = "last-country";
/** What the server gives a point in no country. */
export const NO_COUNTRY = "ZZ";

/** The country where the device last was. It outlasts a sign-out, as the emergency numbers do. */
export const lastCountry = (): Promise<string | null> =>
  AsyncStorage.getItem(KEY).catch(() => null);

/** Names the device's own position, and remembers its country. */
export async function placeOfDevice({ lat, lng }: Point): Promise<Address> {
  const { label, countryCode } = await api("GET /geo/reverse", {
    query: { lat, lng },
  });
  if (countryCode !== NO_COUNTRY)
    await AsyncStorage.setItem(KEY, countryCode).catch(console.warn);
  return { lat, lng, label, countryCode };
}
