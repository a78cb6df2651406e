import { deflate, Inflate } from "pako";

import { ELEMENT_FIELDS, fallbackOf, KINDS } from "../kinds/index.js";
import { createScheme, DEFAULT_VIEW } from "./defaults.js";
import { OVERLAY_FIELDS } from "./fields.js";
import { LIMITS, SCHEMA_VERSION } from "./limits.js";
import { readScheme } from "./readScheme.js";
import { SchemeError } from "./SchemeError.js";

const DAMAGED =
  "This link is damaged, or was cut short on its way. Ask for it again, or for the JSON file.";
const TOO_LARGE = `This link is too large: it holds over ${LIMITS.inflatedLinkBytes / 1e6} MB.`;

/** The value, or undefined (which JSON leaves out) when it is the usual one. */
const unless = (usual, value) =>
  JSON.stringify(value) === JSON.stringify(usual) ? undefined : value;

function withoutDefaults(fields, values) {
  const changed = {};
  for (const name in fields) {
    if (fields[name].type === "derived") continue;
    changed[name] = unless(fallbackOf(fields[name], values), values[name]);
  }
  return changed;
}

// Overlapping bodies of equal area are told apart by id, so a link keeps the order of the ids.
function idRanks(elements) {
  const sorted = elements.map(({ id }) => id).sort();
  const ranks = elements.map(({ id }) => sorted.indexOf(id));
  return unless([...ranks.keys()], ranks);
}

function withRankedIds(elements, ranks) {
  const isRanked =
    Array.isArray(ranks) &&
    ranks.length === elements.length &&
    elements.every((_, rank) => ranks.includes(rank));
  return elements.map((element, index) => ({
    ...element,
    id: `e${String(isRanked ? ranks[index] : index).padStart(2, "0")}`,
  }));
}

/** The scheme without ids, dates or defaults, deflated and in base64url. No number is rounded. */
export function encodeFragment(scheme) {
  const { name, view, sourceExampleId, elements, annotations, overlays } = createScheme(scheme);
  const sparse = {
    schemaVersion: scheme.schemaVersion ?? SCHEMA_VERSION,
    name,
    view: unless(DEFAULT_VIEW, view),
    sourceExampleId: unless(null, sourceExampleId),
    elements: elements.map((element) => ({
      kind: element.kind,
      ...withoutDefaults(ELEMENT_FIELDS, element),
      props: unless({}, withoutDefaults(KINDS[element.kind].fields, element.props)),
    })),
    idRanks: idRanks(elements),
    annotations: unless(
      [],
      annotations.map(({ kind, points, text }) => ({ kind, points, text: unless("", text) })),
    ),
    overlays: unless({}, withoutDefaults(OVERLAY_FIELDS, overlays)),
  };
  const bytes = deflate(JSON.stringify(sparse), { level: 9 });
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  return base64.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "");
}

function inflateFragment(fragment) {
  if (fragment.length > LIMITS.inflatedLinkBytes) throw new SchemeError(TOO_LARGE);
  const binary = atob(fragment.replace(/^#/, "").replace(/-/g, "+").replace(/_/g, "/"));
  const inflator = new Inflate();
  const decoder = new TextDecoder();
  let size = 0;
  let text = "";
  inflator.onData = (chunk) => {
    size += chunk.length;
    if (size > LIMITS.inflatedLinkBytes) throw new SchemeError(TOO_LARGE);
    text += decoder.decode(chunk, { stream: true });
  };
  const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
  // The stream ends in a checksum, so a link that was cut or changed fails here.
  if (!inflator.push(bytes, true)) throw new SchemeError(DAMAGED);
  return text;
}

/** `{scheme, skipped}` from the part of a link after its "#". */
export function decodeFragment(fragment) {
  let data;
  try {
    data = JSON.parse(inflateFragment(fragment));
  } catch (error) {
    throw error instanceof SchemeError ? error : new SchemeError(DAMAGED);
  }
  const { scheme, skipped } = readScheme(data, { sparse: true });
  return { scheme: { ...scheme, elements: withRankedIds(scheme.elements, data.idRanks) }, skipped };
}

/**
 * The fragment of the share link in a text, or null when there is none. The link may stand in a
 * message or an embed snippet, and may have been broken over lines by a mail program.
 */
export function findFragment(text) {
  const address = text.search(/:\/\/|\.html#/);
  const hash = address < 0 ? -1 : text.indexOf("#", address);
  if (hash < 0) return null;
  const [run] = /^[\w\r\n-]*/.exec(text.slice(hash + 1, hash + 2 + LIMITS.inflatedLinkBytes));
  const fragment = run.replace(/[\r\n]/g, "");
  // A word from the next line does no harm after the stream's end, if base64 can hold its length.
  return (fragment.length % 4 === 1 ? `${fragment}A` : fragment) || null;
}
