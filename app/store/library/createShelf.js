import { readScheme } from "../../../modules/scheme/index.js";
import { createQueue } from "../persistence/createQueue.js";
import { KEY_PREFIX, setAside } from "../persistence/keys.js";
import { contentOf, createEntry } from "./entries.js";

const SCHEME_PREFIX = `${KEY_PREFIX}scheme:`;

const idOf = (key) => (key.startsWith(SCHEME_PREFIX) ? key.slice(SCHEME_PREFIX.length) : null);

/** Saved schemes, one to a key. There is no index that could disagree with them. */
export function createShelf({ storage, previews }) {
  async function read(id) {
    const text = await storage.getItem(SCHEME_PREFIX + id);
    return text === null ? null : createEntry(id, text);
  }

  function dropPreview(entry) {
    // One that stays behind is only a file in a cache.
    if (entry?.previewPng) previews?.remove(entry.previewPng).catch(() => {});
  }

  return {
    read,

    async readAll() {
      const ids = (await storage.getAllKeys()).map(idOf).filter(Boolean);
      const entries = await Promise.all(ids.map((id) => read(id).catch(() => createEntry(id))));
      return entries.filter(Boolean);
    },

    /** Stores a scheme in place of its `old` entry, unless it could not be read back. */
    async write(unchecked, old) {
      const { scheme } = readScheme(unchecked);
      const { id, updatedAt } = scheme;
      const previewPng = previews ? `previews/${id}-${Date.parse(updatedAt)}.png` : "";
      const text = JSON.stringify({ ...scheme, previewPng });
      if (old && contentOf(old).problem) await setAside(storage, SCHEME_PREFIX + id, old.text);
      await storage.setItem(SCHEME_PREFIX + id, text);
      dropPreview(old);
      return createEntry(id, text);
    },

    async remove(entry) {
      await storage.removeItem(SCHEME_PREFIX + entry.id);
      dropPreview(entry);
    },

    /** Keeps one job's reads and writes from falling between another's. */
    inTurn: createQueue(),

    /** Calls `listener` with the id that another tab changed, or null if it cleared them all. */
    onOutsideChange: (listener) =>
      storage.onOutsideChange((key) => {
        if (key === null) listener(null);
        else if (idOf(key)) listener(idOf(key));
      }),
  };
}
