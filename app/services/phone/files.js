import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { pickDocuments } from "../pickDocuments.js";
import { safeFileName } from "../safeFileName.js";

export function writeToCache(path, { text, base64 }) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text ?? base64, { encoding: text === undefined ? "base64" : "utf8" });
  return file;
}

// An Android document's address does not end in its name.
function fileOf({ name, uri }) {
  const file = new File(uri);
  return { name, size: file.size, uri, arrayBuffer: () => file.arrayBuffer() };
}

export const files = {
  onDrop: () => () => {},

  pick: async (type) => (await pickDocuments({ type })).map(fileOf)[0] ?? null,
  pickSeveral: async () => (await pickDocuments({ multiple: true })).map(fileOf),

  async scalePicture({ uri }, sizesFor) {
    const { ImageManipulator, SaveFormat } = await import("expo-image-manipulator");
    const whole = await ImageManipulator.manipulate(uri).renderAsync();
    const jpegs = [];
    for (const size of sizesFor(whole)) {
      const scaled = await ImageManipulator.manipulate(whole).resize(size).renderAsync();
      const saved = await scaled.saveAsync({
        format: SaveFormat.JPEG,
        compress: 0.85,
        base64: true,
      });
      new File(saved.uri).delete();
      jpegs.push(saved.base64);
    }
    whole.release();
    return jpegs;
  },

  async share({ name, mimeType, ...content }) {
    const file = writeToCache(`shared/${safeFileName(name)}`, content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
