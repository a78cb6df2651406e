// What a file or link holds is a document: a JSON object with a `type` and a `schemaVersion`.
import { isRecord } from "../basics/index.js";
import { phrase } from "../text/index.js";
import { SCHEMA_VERSION } from "./limits.js";
import { keyword } from "./readFields.js";
import { refusal, shortened } from "./SchemeError.js";

const TYPES = ["scheme", "backup", "task", "answer"];

export const asDocument = (type, body) => ({ type, schemaVersion: SCHEMA_VERSION, ...body });

export function versionOf(data) {
  const version = data?.schemaVersion ?? 1;
  if (typeof version === "number" && version > SCHEMA_VERSION) throw refusal("newer");
  if (Number.isInteger(version) && version >= 1) return version;
  throw refusal("notVersion", { latest: SCHEMA_VERSION });
}

const hasKinds = ({ elements }) => Array.isArray(elements) && elements.some((item) => item?.kind);

/** The type of parsed JSON. What is not Sundog's, or is from a newer Sundog, is refused. */
export function typeOf(data) {
  const version = versionOf(data);
  if (!isRecord(data)) throw refusal("noElements");
  const stated = keyword(data.type);
  if (TYPES.includes(stated)) return stated;
  // Version 1 had no types, so its shape decides, and its authors could use the key as they liked.
  if (Array.isArray(data.schemes) && !data.elements) return "backup";
  if (typeof stated !== "string" || (version === 1 && hasKinds(data))) return "scheme";
  throw refusal("otherType", { type: shortened(data.type) });
}

export function expectType(data, wanted) {
  const type = typeOf(data);
  if (type === wanted) return;
  throw refusal("wrongType", {
    found: phrase(`scheme:types.${type}.found`),
    wanted: phrase(`scheme:types.${wanted}.wanted`),
  });
}
