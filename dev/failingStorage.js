const OPERATIONS = ["getAllKeys", "getItem", "setItem", "removeItem"];

/** Wraps a storage so that each call is refused when `fails(operation, key)` says so. */
export function createFailingStorage(storage, fails = () => true) {
  const guarded = OPERATIONS.map((operation) => [
    operation,
    async (key, text) => {
      if (fails(operation, key)) throw new Error(`${operation} failed`);
      return storage[operation](key, text);
    },
  ]);
  return { ...storage, ...Object.fromEntries(guarded) };
}
