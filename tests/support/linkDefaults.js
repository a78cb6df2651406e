import { KIND_NAMES } from "../../modules/kinds/index.js";
import { readSparseScheme } from "../../modules/scheme/index.js";
import { schemeContent } from "./schemeContent.js";

/** What a link of this version opens as, when it names each kind and states nothing else. */
export function linkDefaults(schemaVersion) {
  const elements = KIND_NAMES.map((kind) => ({ kind }));
  return schemeContent(readSparseScheme({ schemaVersion, elements }).scheme);
}
