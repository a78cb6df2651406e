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

/** The same, with pauses in which the screen can be drawn and touched. */
export async function runWithPauses(steps) {
  let deadline = Date.now() + WORK_MS;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (Date.now() < deadline) continue;
    await new Promise((resume) => setTimeout(resume));
    deadline = Date.now() + WORK_MS;
  }
}
