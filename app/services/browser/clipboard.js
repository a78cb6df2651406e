import { getStringAsync, setStringAsync } from "expo-clipboard";

export const clipboard = {
  // Over plain HTTP there is no clipboard API, and the older way reports success even on failure.
  copy: async (text) => (await setStringAsync(text)) && window.isSecureContext,
  paste: () => getStringAsync(),
};
