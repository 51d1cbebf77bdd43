import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStore } from "./types";

const KEY = "token";

export const tokenStore: TokenStore = {
  read: () => getItemAsync(KEY),
  write: (token) => setItemAsync(KEY, token),
  remove: () => deleteItemAsync(KEY),
};
