import { getDocumentAsync } from "expo-document-picker";

/** The file that the user chose, or null if they cancelled. */
export async function pickDocument() {
  // Android and mail programs mislabel JSON, so every type is offered and the content decides.
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  return assets?.[0] ?? null;
}
