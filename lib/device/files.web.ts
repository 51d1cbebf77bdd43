import { del, get, keys, set } from "idb-keyval";

import type { Files } from "./types";

export const files: Files = {
  read: (name) => get<string>(name),
  write: (name, text) => set(name, text),
  remove: (name) => del(name),
  names: () => keys<string>(),
};
