export const KEY_PREFIX = "sundog:";

/** Keeps a copy of a damaged record. If this fails, the record must not be replaced. */
export function setAside(storage, key, text) {
  const name = key.slice(KEY_PREFIX.length);
  return storage.setItem(`${KEY_PREFIX}set-aside:${name}:${new Date().toISOString()}`, text);
}
