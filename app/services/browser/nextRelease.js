import { Workbox } from "workbox-window";

const reload = () => window.location.reload();

async function waitForRelease() {
  const worker = new Workbox("sw.js");
  const downloaded = new Promise((resolve) => worker.addEventListener("waiting", resolve));
  navigator.serviceWorker.controller?.postMessage({ type: "STARTED" });
  const registration = await worker.register();
  await downloaded;

  function install() {
    // Another tab may have taken the release already.
    if (!registration.waiting) return reload();
    worker.addEventListener("controlling", reload);
    worker.messageSkipWaiting();
  }
  return { install };
}

/**
 * Keeps the site for offline use. Resolves with `{install}` once a newer release has been
 * downloaded, or with null where none can come: from the development server, over plain HTTP, and
 * in a sandboxed frame, which throws at the very mention of a service worker.
 */
export const watchForRelease = async () => (__DEV__ ? null : waitForRelease().catch(() => null));
