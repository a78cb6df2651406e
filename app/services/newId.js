import { getRandomValues } from "expo-crypto";

/** A random id. Not `randomUUID`, which browsers withhold from plain-HTTP school servers. */
export function newId() {
  const words = getRandomValues(new Uint32Array(2));
  return Array.from(words, (word) => word.toString(36).padStart(7, "0")).join("");
}
