import { ELEMENT_FIELDS, fallbackOf, KINDS } from "../kinds/index.js";
import { reattached } from "./attachments.js";
import { createScheme, DEFAULT_VIEW } from "./defaults.js";
import { asDocument } from "./documents.js";
import { OVERLAY_FIELDS, SCHEME_FIELDS } from "./fields.js";
import { packDocument, unpackDocument } from "./fragments.js";
import { readScheme } from "./readScheme.js";
import { renamedResults } from "./results.js";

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
  return elements.map(({ id }) => sorted.indexOf(id));
}

const rankedId = (rank) => `e${String(rank).padStart(2, "0")}`;

/** The id that each item gets when its link is opened, which is how the link refers to it. */
function idsOnOpening({ elements, annotations }, ranks) {
  const counts = {};
  const counted = (kind) => `${kind}-${(counts[kind] = (counts[kind] ?? 0) + 1)}`;
  return new Map([
    ...elements.map(({ id }, i) => [id, rankedId(ranks[i])]),
    ...annotations.map(({ id, kind }) => [id, counted(kind)]),
  ]);
}

function withRankedIds(elements, ranks) {
  const isRanked =
    Array.isArray(ranks) &&
    ranks.length === elements.length &&
    elements.every((_, rank) => ranks.includes(rank));
  return elements.map((element, index) => ({
    ...element,
    id: rankedId(isRanked ? ranks[index] : index),
  }));
}

/** The scheme as a link holds it: without ids, dates or defaults. No number is rounded. */
export function sparseScheme(scheme) {
  const whole = createScheme(scheme);
  const { view, sourceExampleId, elements, annotations, overlays, results } = whole;
  const ranks = idRanks(elements);
  const newIds = idsOnOpening(whole, ranks);
  return asDocument("scheme", {
    ...withoutDefaults(SCHEME_FIELDS, whole),
    view: unless(DEFAULT_VIEW, view),
    sourceExampleId: unless(null, sourceExampleId),
    elements: elements.map((element) => ({
      kind: element.kind,
      ...withoutDefaults(ELEMENT_FIELDS, element),
      props: unless({}, withoutDefaults(KINDS[element.kind].fields, element.props)),
    })),
    idRanks: unless([...ranks.keys()], ranks),
    annotations: unless(
      [],
      annotations.map((annotation) => {
        const { kind, points, text, attachments, heightMm, anchor } = reattached(
          annotation,
          newIds,
        );
        return { kind, points, text: unless("", text), attachments, heightMm, anchor };
      }),
    ),
    overlays: unless({}, withoutDefaults(OVERLAY_FIELDS, overlays)),
    results: results ? renamedResults(results, newIds) : undefined,
  });
}

/** @returns {import("./readScheme.js").ReadScheme} */
export function readSparseScheme(data) {
  const read = readScheme(data, { sparse: true });
  const elements = withRankedIds(read.scheme.elements, data.idRanks);
  return { ...read, scheme: { ...read.scheme, elements } };
}

/** The part of a scheme's link after its "#". */
export const encodeFragment = (scheme) => packDocument(sparseScheme(scheme));

export const decodeFragment = (fragment) => readSparseScheme(unpackDocument(fragment));
