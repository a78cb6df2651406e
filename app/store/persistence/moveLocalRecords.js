// A browser's localStorage holds two kinds of text for storage: everything that 1.0.0 saved, and
// the edits that a closing page had no time to write.
import { KEY_PREFIX } from "./keys.js";
import { parseObject } from "./parseObject.js";

// For each key, the `checksum` of the text that was last moved. While a tab of 1.0.0 is open, a
// record's `text` is there too, to tell which entries that tab changes next.
const MOVED_KEY = `${KEY_PREFIX}moved`;
const UNWRITTEN_PREFIX = `${KEY_PREFIX}unwritten:`;
const UNWRITTEN_REMEMBERED = 50;

const isUnwritten = (key) => key.startsWith(UNWRITTEN_PREFIX);

/** FNV-1a. */
function checksumOf(text) {
  let sum = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) sum = Math.imul(sum ^ text.charCodeAt(i), 0x01000193);
  return sum;
}

/** Leaves `edits`, which are the `{before, after}` texts of records by their keys, to be moved. */
export function leaveUnwritten(edits, { storage, newId }) {
  if (Object.keys(edits).length === 0) return;
  storage.local.setItem(`${UNWRITTEN_PREFIX}${Date.now()}-${newId()}`, JSON.stringify(edits));
}

/**
 * Moves localStorage's texts into storage, and gives what it wrote. The texts and the note that
 * they have moved are one transaction. So nothing moves twice, even if a killed browser brings the
 * originals back.
 */
export async function moveLocalRecords({ records, collections }, services) {
  const { storage } = services;
  const { local } = storage;
  // Sorted, so that unwritten edits are applied in the order in which they were made.
  const keys = (local?.getAllKeys() ?? []).filter((key) => key.startsWith(KEY_PREFIX)).sort();
  if (keys.length === 0) return {};
  const isInUse = await local.isInUse();
  const isRecord = (key) => records.some(({ owns }) => owns(key));
  const found = new Map();

  function applyUnwritten(text, storedAt) {
    const edits = parseObject(text) ?? {};
    const edited = records.filter(({ key }) => edits[key]);
    const texts = edited.map(({ key, combine }) =>
      combine({ ...edits[key], stored: storedAt(key) }),
    );
    return Object.assign({}, ...texts);
  }

  function moveText(key, after, stored, last) {
    const thing = [...records, ...collections].find(({ owns }) => owns(key));
    // A record may come in part, so it is always merged. An item comes whole.
    const isUntouched =
      stored === null || (!isRecord(key) && checksumOf(stored) === last?.checksum);
    if (isUntouched || stored === after || !thing) return { [key]: after };
    return thing.combine({ stored, before: last?.text, after }, services);
  }

  const wanted = [MOVED_KEY, ...keys, ...records.map(({ key }) => key)];
  const written = await storage.update(wanted, (texts) => {
    const moved = parseObject(texts[MOVED_KEY]) ?? {};
    const changes = {};
    const storedAt = (key) => changes[key] ?? texts[key];
    for (const key of keys) {
      const [text, last] = [local.getItem(key), moved[key]];
      if (text === null) continue;
      found.set(key, text);
      moved[key] = { checksum: checksumOf(text), text: isInUse && isRecord(key) ? text : null };
      if (moved[key].checksum === last?.checksum) continue;
      if (isUnwritten(key)) Object.assign(changes, applyUnwritten(text, storedAt));
      else Object.assign(changes, moveText(key, text, storedAt(key), last));
    }
    const longGone = Object.keys(moved).filter(isUnwritten).slice(0, -UNWRITTEN_REMEMBERED);
    for (const key of longGone) delete moved[key];
    return { ...changes, [MOVED_KEY]: JSON.stringify(moved) };
  });

  for (const [key, text] of found) {
    if ((!isInUse || isUnwritten(key)) && local.getItem(key) === text) local.removeItem(key);
  }
  return written;
}
