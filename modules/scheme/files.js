import { fillFields } from "../kinds/index.js";
import { createScheme } from "./defaults.js";
import { asDocument } from "./documents.js";
import { SCHEME_FIELDS } from "./fields.js";

/** A scheme's parts in the order of a file. The preview's path belongs to one device alone. */
function exported(scheme) {
  const whole = createScheme(scheme);
  const { id, elements, annotations, overlays, view, sourceExampleId, createdAt, updatedAt } =
    whole;
  return asDocument("scheme", {
    id,
    ...fillFields(SCHEME_FIELDS, whole),
    elements,
    annotations,
    overlays,
    results: whole.results,
    view,
    sourceExampleId,
    createdAt,
    updatedAt,
    previewPng: "",
  });
}

export const serializeDocument = (document) => `${JSON.stringify(document, null, 2)}\n`;

export const serializeScheme = (scheme) => serializeDocument(exported(scheme));

const withoutReadouts = (key, value) => (key === "readout" ? undefined : value);

/**
 * Many schemes as one file, one to a line, with the app's other `records`. The schemes are too many
 * to trace for their readouts.
 */
export function* serializeBackupInSteps(schemes, records = {}) {
  const opening = JSON.stringify(asDocument("backup", { records })).slice(0, -1);
  const lines = [];
  for (const scheme of schemes) yield lines.push(JSON.stringify(exported(scheme), withoutReadouts));
  return `${opening},"schemes":[\n${lines.join(",\n")}\n]}\n`;
}
