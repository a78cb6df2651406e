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
