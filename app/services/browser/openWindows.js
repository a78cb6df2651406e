const LOCK_PREFIX = "sundog:window:";
// Sundog 1.0.0 named its lock by the window's id alone.
const OLDER_LOCK = /^[\da-z]{14}$/;
const ROLL_CALL_MS = 300;

async function heldLocks() {
  const locks = await navigator.locks?.query().catch(() => null);
  return locks?.held.map(({ name }) => name) ?? [];
}

export const isOlderReleaseOpen = async () =>
  (await heldLocks()).some((name) => OLDER_LOCK.test(name));

// The browser frees a lock when its tab closes or crashes.
function byLocks(windowId) {
  navigator.locks.request(LOCK_PREFIX + windowId, () => new Promise(() => {})).catch(() => {});
  return async () => (await heldLocks()).map((name) => name.replace(LOCK_PREFIX, ""));
}

// Plain-HTTP pages have no locks. There a tab sends null, and each other one answers with its id.
function byRollCall(windowId) {
  const channel = new BroadcastChannel("sundog:windows");
  channel.onmessage = ({ data }) => data === null && channel.postMessage(windowId);
  return async () => {
    const ids = [windowId];
    const note = ({ data }) => data && ids.push(data);
    channel.addEventListener("message", note);
    channel.postMessage(null);
    await new Promise((resolve) => setTimeout(resolve, ROLL_CALL_MS));
    channel.removeEventListener("message", note);
    return ids;
  };
}

/** Makes this window known to the others, and returns the function that lists all their ids. */
export const announceWindow = (windowId) => (navigator.locks ? byLocks : byRollCall)(windowId);
