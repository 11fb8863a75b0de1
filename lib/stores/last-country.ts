import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "last-country";

/** The server answers ZZ for a point in no country. */
const isCountry = (code: string): boolean => code !== "ZZ";

/** The country where the device last was. It outlasts a sign-out, as the emergency numbers do. */
export const lastCountry = (): Promise<string | null> =>
  AsyncStorage.getItem(KEY).catch(() => null);

export async function rememberCountry(code: string): Promise<void> {
  if (isCountry(code))
    await AsyncStorage.setItem(KEY, code).catch(console.warn);
}
