const ANSWER_WITHIN_MS = 3000;
const FINISH_WITHIN_MS = 60_000;
export const DEADLINE_TICK_MS = 100;

/** Why there is no 3D view, in words that are fit to show. */
export const FAILURES = {
  noGpu: "This device has no 3D graphics.",
  notLoaded: "The 3D view could not be loaded.",
  silent: "The 3D view did not answer in time.",
  stopped: "The 3D view stopped working.",
};

/**
 * The app's end of its talk with the viewer page. Requests are numbered and sent one at a time,
 * once the page is ready. The page acknowledges each on receipt and sends its result when done.
 */
export function createConnection(timers = globalThis) {
  const queue = [];
  let host = null;
  let isReady = false;
  let failure = null;
  let lastId = 0;
  let clock = null;

  // Time is counted in ticks, so that a stalled or backgrounded app does not blame the page.
  function allow(ms) {
    let left = ms;
    timers.clearInterval(clock);
    clock = timers.setInterval(() => {
      left -= DEADLINE_TICK_MS;
      if (left <= 0) fail("silent");
    }, DEADLINE_TICK_MS);
  }

  function sendNext() {
    timers.clearInterval(clock);
    if (queue.length === 0) return;
    allow(ANSWER_WITHIN_MS);
    host.post(JSON.stringify(queue[0].message));
  }

  function fail(reason) {
    if (failure) return;
    failure = new Error(FAILURES[reason]);
    timers.clearInterval(clock);
    for (const { reject } of queue.splice(0)) reject(failure);
    host?.onFailure(failure);
  }

  return {
    fail,

    /** Call when the page starts to load. */
    expectPage: () => allow(ANSWER_WITHIN_MS),

    /** Returns a function to call when the page is taken away. */
    open({ post, onFailure }) {
      host = { post, onFailure };
      return () => {
        timers.clearInterval(clock);
        host = null;
        isReady = false;
      };
    },

    request: (type, details) =>
      new Promise((resolve, reject) => {
        if (failure) throw failure;
        queue.push({ message: { id: ++lastId, type, details }, resolve, reject });
        if (isReady && queue.length === 1) sendNext();
      }),

    receive(text) {
      if (!host || failure) return;
      const { type, id, result, reason } = JSON.parse(text);
      const isAwaited = queue.length > 0 && id === queue[0].message.id;
      if (type === "failed") fail(reason);
      else if (type === "ready") {
        isReady = true;
        sendNext();
      } else if (type === "received" && isAwaited) allow(FINISH_WITHIN_MS);
      else if (type === "done" && isAwaited) {
        queue.shift().resolve(result);
        sendNext();
      }
    },
  };
}
