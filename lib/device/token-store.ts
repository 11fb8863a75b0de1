import * as SecureStore from "expo-secure-store";

/** The default cannot be read on a locked iPhone, where background tasks run. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secret = (key: string) => ({
  read: (): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS),
  write: (value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
});

export const tokenStore = secret("session-token");
export const signedOutTokenStore = secret("signed-out-tokens");
