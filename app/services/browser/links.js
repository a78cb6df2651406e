import { publishedSiteUrl } from "../siteUrl.js";
import { listen } from "./listen.js";

/** The address, which then loses its fragment so that a reload does not open the link again. */
function takeAddress() {
  const { href, hash, pathname, search } = window.location;
  if (hash) window.history.replaceState(window.history.state, "", pathname + search);
  return href;
}

// A link that differs from the address only in its fragment loads no page, but adds a history
// entry that React Navigation would take for a change of screen. So the entry is undone unseen.
function catchLinks(deliver) {
  let caught = null;
  listen("popstate", (event) => {
    if (!caught && !window.location.hash) return;
    event.stopImmediatePropagation();
    if (caught) {
      deliver(caught);
      caught = null;
    } else {
      caught = takeAddress();
      window.history.back();
    }
  });
}

export function createLinks() {
  const hasLaunchLink = window.location.hash !== "";
  const launchUrls = [takeAddress()];
  const siteUrl = publishedSiteUrl() ?? new URL(".", window.location.href).href;
  const listeners = new Set();
  catchLinks((url) => {
    if (listeners.size === 0) launchUrls[0] = url;
    for (const listener of listeners) listener(url);
  });
  return {
    siteUrl,
    linkTo: (fragment) => `${siteUrl}#${fragment}`,
    hasLaunchLink,
    takeLaunchUrl: async () => launchUrls.pop() ?? null,
    onUrl(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
