import * as SecureStore from "expo-secure-store";

const KEY = "session-token";

/** The default cannot be read on a locked iPhone, where background tasks run. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
