import { publishedSiteUrl } from "../siteUrl.js";
import { listen } from "./listen.js";

/** The address, which then loses its fragment so that a reload does not open the link again. */
function takeAddress() {
  const { href, hash, pathname, search } = window.location;
  if (hash) window.history.replaceState(window.history.state, "", pathname + search);
  return href;
}

export function createLinks() {
  const launchUrls = [takeAddress()];
  const siteUrl = publishedSiteUrl() ?? new URL(".", window.location.href).href;
  return {
    siteUrl,
    linkTo: (fragment) => `${siteUrl}#${fragment}`,
    takeLaunchUrl: async () => launchUrls.pop() ?? null,
    onUrl: (listener) => listen("hashchange", () => listener(takeAddress())),
  };
}
