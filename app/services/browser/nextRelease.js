import { Workbox } from "workbox-window";

/**
 * Keeps the site for offline use. Resolves with `{install}` once a newer release has been
 * downloaded, or with null where none can come.
 */
export function watchForRelease() {
  // The development server has no worker to offer, and a plain-HTTP site may not have one.
  if (__DEV__ || !navigator.serviceWorker) return Promise.resolve(null);

  const worker = new Workbox("sw.js");
  const registration = worker.register();
  const reload = () => window.location.reload();

  async function install() {
    // Another tab may have taken the release already.
    if (!(await registration).waiting) return reload();
    worker.addEventListener("controlling", reload);
    worker.messageSkipWaiting();
  }

  return new Promise((resolve) => {
    worker.addEventListener("waiting", () => resolve({ install }));
    registration.catch(() => resolve(null));
  });
}
