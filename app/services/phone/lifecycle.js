import { AppState } from "react-native";

import { newId } from "../newId.js";

export function createLifecycle() {
  const windowId = newId();
  return {
    windowId,
    openWindowIds: async () => [windowId],
    onVisibilityChange(listener) {
      const subscription = AppState.addEventListener("change", listener);
      return () => subscription.remove();
    },
    // A phone closes an app without asking it; the draft is offered at the next launch.
    guardExit: () => () => {},
  };
}
