import { useState } from "react";
import { Platform } from "react-native";

import { useOnUnmount } from "./useOnUnmount.js";

/** In a browser, what had the focus when this component first rendered. */
export function useOpener() {
  const [opener] = useState(() => (Platform.OS === "web" ? document.activeElement : null));
  return opener;
}

/** For a form that takes the focus as its sheet opens: a browser's Modal then forgets the opener. */
export function useFocusReturn() {
  const opener = useOpener();
  useOnUnmount(() => opener?.focus());
}
