import { phrase, PhrasedError } from "../text/index.js";

/** How long the page may take over its first answers, and over the work of a request. */
export const DEADLINES = { answerMs: 3000, finishMs: 60_000 };

const TICK_MS = 100;

/** Why there is no 3D view. `reason` is "noGpu", "notLoaded", "silent", "stopped" or "closed". */
export const failureOf = (reason) => new PhrasedError(phrase(`viewer:failures.${reason}`));

/**
 * The app's end of its talk with the viewer page. Requests are numbered and sent one at a time,
 * once the page is ready. The page acknowledges each on receipt and sends its result when done.
 */
export function createConnection({ answerMs, finishMs } = DEADLINES, timers = globalThis) {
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
      left -= TICK_MS;
      if (left <= 0) fail("silent");
    }, TICK_MS);
  }

  function sendNext() {
    timers.clearInterval(clock);
    if (queue.length === 0) return;
    // A page that has worked once may be too busy with a slow frame to answer at once.
    allow(queue[0].message.id === 1 ? answerMs : finishMs);
    host.post(JSON.stringify(queue[0].message));
  }

  function refuseAll(error) {
    timers.clearInterval(clock);
    for (const { reject } of queue.splice(0)) reject(error);
  }

  function fail(reason) {
    if (failure) return;
    failure = failureOf(reason);
    refuseAll(failure);
    host?.onFailure(failure);
  }

  return {
    fail,

    /** Call when the page starts to load. */
    expectPage: () => allow(answerMs),

    /** Returns a function to call when the page is taken away. */
    open({ post, onFailure }) {
      host = { post, onFailure };
      return () => {
        refuseAll(failureOf("closed"));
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
      } else if (type === "received" && isAwaited) allow(finishMs);
      else if (type === "done" && isAwaited) {
        queue.shift().resolve(result);
        sendNext();
      }
    },
  };
}
