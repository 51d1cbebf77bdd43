import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStore } from "./types";

const KEY = "token";

export const tokenStore: TokenStore = {
  read: () => getItemAsync(KEY),
  // By default iOS hides it from an app that starts on a locked phone, and copies it to another phone in a backup.
  write: (token) => setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  remove: () => deleteItemAsync(KEY),
};
