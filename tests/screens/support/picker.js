import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

/** Makes the mocked picker give a file with this text or these bytes, the next time it opens. */
export function offerFile(content) {
  const file = new File(Paths.cache, "picked.json");
  file.create({ overwrite: true });
  file.write(content);
  const { name, uri } = file;
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
  return file;
}
