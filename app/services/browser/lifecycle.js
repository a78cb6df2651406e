import { newId } from "../newId.js";
import { listen } from "./listen.js";
import { announceWindow } from "./openWindows.js";

const HANDOVER_KEY = "sundog:window";

// The id is in sessionStorage only between one page and the next. So a reload keeps it, while a
// duplicated tab, which copies sessionStorage, and a tab that crashed each get a new one.
function claimWindowId() {
  try {
    const id = sessionStorage.getItem(HANDOVER_KEY) ?? newId();
    const claim = () => sessionStorage.removeItem(HANDOVER_KEY);
    claim();
    listen("pageshow", claim);
    listen("pagehide", () => sessionStorage.setItem(HANDOVER_KEY, id));
    return id;
  } catch {
    // A browser that blocks site data throws at the first touch of sessionStorage.
    return newId();
  }
}

export function createLifecycle() {
  const windowId = claimWindowId();
  return {
    windowId,
    openWindowIds: announceWindow(windowId),
    onVisibilityChange(listener) {
      const stops = ["visibilitychange", "pagehide"].map((type) => listen(type, listener));
      return () => stops.forEach((stop) => stop());
    },
    guardExit: () => listen("beforeunload", (event) => event.preventDefault()),
  };
}
