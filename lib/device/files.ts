import { Directory, File, Paths } from "expo-file-system";

import type { Files } from "./types";

const SUFFIX = ".json";

// Not the system's cache folder, which may be emptied just when the phone is offline.
const folder = () => new Directory(Paths.document, "scheduler");
const settled = (name: string) => new File(folder(), name + SUFFIX);
const unsettled = (name: string) => new File(folder(), `${name}${SUFFIX}.new`);

export const files: Files = {
  // A move deletes its target first, so a crash can leave only the temporary file.
  read: async (name) => [settled(name), unsettled(name)].find((file) => file.exists)?.text(),

  async write(name, text) {
    const file = unsettled(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // `move` runs on another thread, where it would race the next write or removal of this name.
    file.moveSync(settled(name), { overwrite: true });
  },

  async remove(name) {
    for (const file of [settled(name), unsettled(name)]) if (file.exists) file.delete();
  },

  async names() {
    const entries = folder().exists ? folder().list() : [];
    return [...new Set(entries.map(({ name }) => name.slice(0, name.lastIndexOf(SUFFIX))))];
  },
};
