import { createScheme } from "../../../modules/scheme/index.js";
import { phrase, sayInEnglish } from "../../../modules/text/index.js";
import fluorescence from "./fluorescence/index.js";
import lenses from "./lenses/index.js";
import other from "./other/index.js";
import polarization from "./polarization/index.js";
import prisms from "./prisms/index.js";
import telescopes from "./telescopes/index.js";

const BY_CATEGORY = { lenses, telescopes, prisms, polarization, fluorescence, other };

// A fixed date keeps the bundled schemes the same on every launch.
const BUNDLED_AT = "2027-01-01T00:00:00.000Z";

function schemeOf({ id, title, elements, annotations = [], overlays, upright }) {
  return createScheme({
    id: `example-${id}`,
    name: title,
    sourceExampleId: id,
    createdAt: BUNDLED_AT,
    elements,
    annotations: annotations.map((mark, i) => ({ id: `mark-${i + 1}`, ...mark })),
    overlays,
    upright,
  });
}

const englishName = (categoryId) => sayInEnglish(phrase(`catalog:categories.${categoryId}`));

export const CATEGORIES = Object.keys(BY_CATEGORY).map(englishName);

/** Every bundled example, in the catalog's order. `idea` is the one line on its card. */
export const examples = Object.entries(BY_CATEGORY)
  .flatMap(([categoryId, entries]) => entries.map((entry) => ({ ...entry, categoryId })))
  .map((entry, sortIndex) => ({
    id: entry.id,
    title: entry.title,
    categoryId: entry.categoryId,
    category: englishName(entry.categoryId),
    idea: entry.idea,
    topics: entry.topics,
    // Notes are wrapped in their files; a paragraph or a list item is one line here.
    note: entry.note.trim().replace(/([^\n])\n *(?!\n|- |\d\. )/g, "$1 "),
    scheme: schemeOf(entry),
    supports3D: true,
    sortIndex,
  }));
