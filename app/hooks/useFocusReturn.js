import { useState } from "react";
import { Platform } from "react-native";

import { useOnUnmount } from "./useOnUnmount.js";

/** For a form that takes the focus as its sheet opens: a browser's Modal then forgets the opener. */
export function useFocusReturn() {
  const [opener] = useState(() => (Platform.OS === "web" ? document.activeElement : null));
  useOnUnmount(() => opener?.focus());
}
