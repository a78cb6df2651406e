export const KEY_PREFIX = "sundog:";

/**
 * Stored texts by their keys. Null stands for a key that holds nothing, or is to be removed.
 * @typedef {Object<string, string | null>} Texts
 */

/** @returns {Texts} The copy of a damaged text, to be written with whatever replaces it. */
export function setAside(key, text) {
  const name = key.slice(KEY_PREFIX.length);
  return { [`${KEY_PREFIX}set-aside:${name}:${new Date().toISOString()}`]: text };
}
