import { File, Paths } from "expo-file-system";

import { writeToCache } from "./files.js";

// Previews live in the cache, which no backup copies off the device and the system may empty.
// Their paths are relative because iOS moves the app's folders at each update.
export const previews = {
  find(path) {
    const file = new File(Paths.cache, path);
    return file.exists ? file.uri : null;
  },

  write: async (path, base64) => void writeToCache(path, { base64 }),

  async remove(path) {
    const file = new File(Paths.cache, path);
    if (file.exists) file.delete();
  },
};
