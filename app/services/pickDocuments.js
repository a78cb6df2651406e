import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

/** The files that the user chose, which are none if they cancelled. */
export async function pickDocuments({ type = "*/*", multiple = false }) {
  const { assets } = await getDocumentAsync({
    // Android and mail programs mislabel JSON, so by default every type is offered and the content decides.
    type,
    multiple,
    base64: false,
    // In Expo Go, Android's copy lands where the app may not read. The original is readable.
    copyToCacheDirectory: Platform.OS !== "android",
  });
  return assets ?? [];
}
