import { writeFailed, writeSucceeded } from "./problemsSlice.js";

/** Runs background writes. One that fails is reported, and waits to be tried again. */
export function createRetries(dispatch) {
  const waiting = new Map();

  async function succeeds(name, write) {
    try {
      await write();
    } catch {
      waiting.set(name, write);
      return false;
    }
    if (waiting.delete(name)) dispatch(writeSucceeded(name));
    return true;
  }

  return {
    async attempt(name, write) {
      if (!(await succeeds(name, write))) dispatch(writeFailed(name));
    },
    retry: () => Promise.all([...waiting].map(([name, write]) => succeeds(name, write))),
  };
}
