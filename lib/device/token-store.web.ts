const secret = (key: string) => ({
  read: async (): Promise<string | null> => localStorage.getItem(key),
  write: async (value: string): Promise<void> =>
    localStorage.setItem(key, value),
  erase: async (): Promise<void> => localStorage.removeItem(key),
});

export const tokenStore = secret("session-token");
export const signedOutTokenStore = secret("signed-out-tokens");
