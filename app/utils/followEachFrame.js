const due = new Set();

function writeAll() {
  for (const write of due) {
    due.delete(write);
    write();
  }
}

/**
 * Calls `write` with a signal's value, now and before each frame in which it has changed. A browser
 * thus lays its page out once a frame, however many touches, timers and results came in between.
 */
export function followEachFrame(signal, write) {
  let written = signal.get();
  write(written);
  function update() {
    const value = signal.get();
    if (value !== written) write((written = value));
  }
  const stop = signal.subscribe(() => {
    if (due.size === 0) requestAnimationFrame(writeAll);
    due.add(update);
  });
  return () => {
    stop();
    due.delete(update);
  };
}
