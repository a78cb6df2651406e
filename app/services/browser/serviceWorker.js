/* global RELEASE_FILES */
// Keeps the site for offline use. scripts/writeServiceWorker.js bundles this as sw.js, and lists
// each file with its digest, so that a release which the host has only in part is never installed.
import { PrecacheController, PrecacheRoute } from "workbox-precaching";
import { registerRoute } from "workbox-routing";

// Expo names each script, font and picture after its content.
const NAMED_BY_CONTENT = /[0-9a-f]{32}[^/]*$/;

const release = new PrecacheController();
release.addToCacheList(RELEASE_FILES);
const openCache = () => caches.open(release.strategy.cacheName);

self.addEventListener("install", release.install);
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

// The query names the screen, and every screen is the same page.
registerRoute(new PrecacheRoute(release, { ignoreURLParametersMatching: [/.*/] }));

// A tab that was open during an update still asks for the scripts of the release that it runs.
registerRoute(
  ({ url }) => NAMED_BY_CONTENT.test(url.pathname),
  async ({ request }) =>
    (await (await openCache()).match(request, { ignoreSearch: true })) ?? fetch(request),
);

/** Called by a tab that has just started. If it is the only one, none runs an older release. */
async function forgetOlderReleases() {
  const cache = await openCache();
  const stored = await cache.keys();
  const tabs = await self.clients.matchAll();
  const { installing, waiting } = self.registration;
  if (tabs.length > 1 || installing || waiting) return;
  const current = new Set(release.getURLsToCacheKeys().values());
  await Promise.all(stored.filter(({ url }) => !current.has(url)).map((old) => cache.delete(old)));
}

self.addEventListener("message", (event) => {
  if (event.data?.type === "SKIP_WAITING") self.skipWaiting();
  if (event.data?.type === "STARTED") event.waitUntil(forgetOlderReleases());
});
