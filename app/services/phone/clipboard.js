import { getStringAsync, setStringAsync } from "expo-clipboard";

export const clipboard = {
  copy: (text) => setStringAsync(text),
  paste: () => getStringAsync(),
};
