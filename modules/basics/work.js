/** `work(subject)`, done once for each subject, which must be an object that never changes. */
export function memoized(work) {
  const results = new WeakMap();
  return (subject) => {
    if (!results.has(subject)) results.set(subject, work(subject));
    return results.get(subject);
  };
}

/** What a generator returns, without pausing where it yields. */
export function runToEnd(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

const WORK_MS = 25;

/** A function to await between pieces of work. Now and then it lets the screen be drawn and touched. */
export function createPacer() {
  let deadline = Date.now() + WORK_MS;
  return async () => {
    if (Date.now() < deadline) return;
    await new Promise((resume) => setTimeout(resume));
    deadline = Date.now() + WORK_MS;
  };
}

/** What a generator returns, with such pauses. */
export async function runWithPauses(steps) {
  const pauseIfDue = createPacer();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await pauseIfDue();
  }
}
