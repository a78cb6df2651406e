import { currentLanguage, ENGLISH, packLanguage, PhrasedError } from "../text/index.js";
import { createRunner } from "./createRunner.js";
import { createPatcher } from "./elementPatches.js";

const READY_WITHIN_MS = 3000;
const MOST_STARTS = 3;

/**
 * Runs jobs by name on another thread, which is started when it is first needed. They run in
 * place, in slices, where there is none, while it is late, and once it has died.
 *
 * `connect({onMessage, onGone})` starts the thread, and returns `{send(message)}`.
 * `loadJobs()` resolves to the jobs, by name, for running in place.
 */
export function createCompute({ connect, loadJobs, readyWithinMs = READY_WITHIN_MS }) {
  const requests = new Map();
  let lastId = 0;
  let startsLeft = connect ? MOST_STARTS : 0;
  let thread = null;
  let threadLanguage = ENGLISH;
  let patched = null;
  let runner = null;

  const inPlace = {
    send(message) {
      runner ??= loadJobs().then((jobs) =>
        createRunner({ jobs, send: receive, defer: (work) => setTimeout(work) }),
      );
      runner.then(
        (loaded) => loaded.receive(message),
        (error) => {
          runner = null;
          receive({ type: "failed", id: message.id, message: error.message });
        },
      );
    },
  };
  // Where new jobs go. It is null while they wait for the thread to start.
  let place = inPlace;

  function receive({ type, id, progress, result, message, phrase }) {
    const request = requests.get(id);
    if (!request) return;
    if (type === "progress") return void request.onProgress?.(progress);
    requests.delete(id);
    if (type === "done") request.resolve(result);
    else request.reject(phrase ? new PhrasedError(phrase) : new Error(message));
  }

  function dispatch(request) {
    const isForThread = thread && place === thread;
    // Results hold phrases, but a picture or a page is laid out with its words.
    if (isForThread && threadLanguage !== currentLanguage()) {
      threadLanguage = currentLanguage();
      thread.send({ type: "language", language: packLanguage() });
    }
    request.place = place;
    place?.send(isForThread ? patched(request.message) : request.message);
  }

  function moveTo(next, from = null) {
    place = next;
    for (const request of [...requests.values()]) {
      if (request.place === null || request.place === from) dispatch(request);
    }
  }

  function startThread() {
    startsLeft--;
    place = null;
    const deadline = setTimeout(() => moveTo(inPlace), readyWithinMs);
    const started = connect({
      onMessage(message) {
        if (thread !== started) return;
        if (message.type !== "ready") return receive(message);
        clearTimeout(deadline);
        // A page that has been loaded again has forgotten its jobs, elements and language.
        threadLanguage = ENGLISH;
        patched = createPatcher();
        moveTo(started, started);
      },
      onGone() {
        if (thread !== started) return;
        thread = null;
        clearTimeout(deadline);
        moveTo(inPlace, started);
      },
    });
    thread = started;
  }

  /** Starts the thread ahead of a job that is likely to come, which then need not wait for it. */
  function prepare() {
    if (!thread && startsLeft > 0) startThread();
  }

  function cancel(id) {
    requests.get(id)?.place?.send({ type: "cancel", id });
    requests.delete(id);
  }

  /** The job's result. Once `signal` aborts, the work stops and the promise never settles. */
  const run = (name, input, { signal, onProgress } = {}) =>
    new Promise((resolve, reject) => {
      if (signal?.aborted) return;
      prepare();
      const id = ++lastId;
      const request = { message: { type: "start", id, name, input }, resolve, reject, onProgress };
      requests.set(id, request);
      signal?.addEventListener("abort", () => cancel(id));
      dispatch(request);
    });

  return { run, prepare };
}
