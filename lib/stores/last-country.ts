import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "last-country";

/** The country where the device last was. It outlasts a sign-out, as the emergency numbers do. */
export const lastCountry = (): Promise<string | null> =>
  AsyncStorage.getItem(KEY).catch(() => null);

/** False for ZZ, which the server gives a point in no country. */
export async function rememberCountry(code: string): Promise<boolean> {
  if (code === "ZZ") return false;
  await AsyncStorage.setItem(KEY, code).catch(console.warn);
  return true;
}
