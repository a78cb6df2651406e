import { createMender } from "./elementPatches.js";

const SLICE_MS = 6;
const REPORT_EVERY_MS = 100;

/**
 * Runs jobs a slice at a time. It takes `{type: "start", id, name, input}` and `{type: "cancel", id}`,
 * and sends "progress", "done" and "failed". `defer(work)` must let other events in before `work`.
 */
export function createRunner({ jobs, send, defer, now = Date.now }) {
  const tasks = new Map();
  const inputOf = createMender();
  let isDue = false;

  function* stepsOf(name, input, report) {
    if (!Object.hasOwn(jobs, name)) throw new Error(`There is no job named ${name}`);
    const work = jobs[name](input, report);
    return work.then ? work : yield* work;
  }

  const fail = (id, { message, phrase }) => send({ type: "failed", id, message, phrase });

  function finish(id, result) {
    if (!result?.then) return send({ type: "done", id, result });
    result.then((value) => finish(id, value)).catch((error) => fail(id, error));
  }

  function start(message) {
    const input = message.patch ? inputOf(message) : message.input;
    // The job comes again, whole, once the app has heard that this thread is ready.
    if (message.patch && !input) return;
    const task = { id: message.id, spentMs: 0, reportedAt: -Infinity, report: null };
    task.steps = stepsOf(
      message.name,
      input,
      (progress) => (task.report = { type: "progress", progress }),
    );
    tasks.set(task.id, task);
  }

  function advance(task) {
    const startedAt = now();
    let step;
    do step = task.steps.next();
    while (!step.done && now() < startedAt + SLICE_MS);
    task.spentMs += now() - startedAt;

    if (step.done) {
      tasks.delete(task.id);
      finish(task.id, step.value);
    } else if (task.report && now() >= task.reportedAt + REPORT_EVERY_MS) {
      send({ ...task.report, id: task.id });
      Object.assign(task, { reportedAt: now(), report: null });
    }
  }

  function runSlice() {
    isDue = false;
    // Asked for first, so that the 4 ms by which a browser delays a timer pass during the work.
    schedule();
    // The job that has had least time goes next, so a quick one never waits for a long one.
    const [task] = [...tasks.values()].sort((a, b) => a.spentMs - b.spentMs);
    try {
      if (task) advance(task);
    } catch (error) {
      tasks.delete(task.id);
      fail(task.id, error);
    }
  }

  function schedule() {
    if (isDue || tasks.size === 0) return;
    isDue = true;
    defer(runSlice);
  }

  return {
    receive(message) {
      if (message.type === "start") start(message);
      else tasks.delete(message.id);
      schedule();
    },
  };
}
