import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "last-country";
/** What the server gives a point in no country. */
export const NO_COUNTRY = "ZZ";

/** The country where the device last was. It outlasts a sign-out, as the emergency numbers do. */
export const lastCountry = (): Promise<string | null> =>
  AsyncStorage.getItem(KEY).catch(() => null);

export async function rememberCountry(code: string): Promise<void> {
  if (code !== NO_COUNTRY)
    await AsyncStorage.setItem(KEY, code).catch(console.warn);
}
