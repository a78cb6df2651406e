import { listen } from "./listen.js";
import { isOlderReleaseOpen } from "./openWindows.js";

// localStorage throws when it is full, and at the first touch where site data is blocked.
function attempt(access) {
  try {
    return access(window.localStorage);
  } catch {
    return null;
  }
}

/** localStorage: where 1.0.0 kept everything, and the only place that a closing page can write. */
export const localRecords = {
  getAllKeys: () => attempt(Object.keys) ?? [],
  getItem: (key) => attempt((local) => local.getItem(key)),
  setItem: (key, text) => attempt((local) => local.setItem(key, text)),
  removeItem: (key) => attempt((local) => local.removeItem(key)),
  isInUse: isOlderReleaseOpen,
  onOutsideChange(listener) {
    // A page that the browser kept for its Back button finds what it left here itself.
    const stops = [
      listen("storage", ({ newValue }) => newValue && listener()),
      listen("pageshow", listener),
    ];
    return () => stops.forEach((stop) => stop());
  },
  onLastMoment: (listener) => listen("pagehide", listener),
};
