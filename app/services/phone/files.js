import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { pickDocument } from "../pickDocument.js";
import { safeFileName } from "../safeFileName.js";

export function writeToCache(path, { text, base64 }) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text ?? base64, { encoding: text === undefined ? "base64" : "utf8" });
  return file;
}

export const files = {
  async pick() {
    const document = await pickDocument();
    if (!document) return null;
    // An Android document's address does not end in its name.
    const file = new File(document.uri);
    return { name: document.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
  },

  async share({ name, mimeType, ...content }) {
    const file = writeToCache(`shared/${safeFileName(name)}`, content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
