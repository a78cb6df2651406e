import { newId } from "../newId.js";
import { listen } from "./listen.js";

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
  // The browser frees a lock when its tab closes or crashes. Plain-HTTP pages have no locks.
  navigator.locks?.request(windowId, () => new Promise(() => {})).catch(() => {});
  return {
    windowId,
    async openWindowIds() {
      const locks = await navigator.locks?.query().catch(() => null);
      return locks?.held.map(({ name }) => name) ?? [];
    },
    onVisibilityChange(listener) {
      const stops = ["visibilitychange", "pagehide"].map((type) => listen(type, listener));
      return () => stops.forEach((stop) => stop());
    },
    guardExit: () => listen("beforeunload", (event) => event.preventDefault()),
  };
}
