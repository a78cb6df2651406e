import { keyedBy } from "../../../modules/basics/index.js";
import { createScheme } from "../../../modules/scheme/index.js";
import { currentLanguage, phrase, sayInEnglish, t } from "../../../modules/text/index.js";
import fluorescence from "./fluorescence/index.js";
import lenses from "./lenses/index.js";
import other from "./other/index.js";
import polarization from "./polarization/index.js";
import prisms from "./prisms/index.js";
import telescopes from "./telescopes/index.js";

const BY_CATEGORY = { lenses, telescopes, prisms, polarization, fluorescence, other };

/** What the catalog's chips filter by, in their order. */
// prettier-ignore
export const TAGS = [
  "basics", "shadows", "reflection", "refraction", "totalReflection", "images", "eye", "colour",
  "waves", "nature", "instruments", "aberrations",
];

// A fixed date keeps the bundled schemes the same on every launch.
const BUNDLED_AT = "2027-01-01T00:00:00.000Z";

function schemeOf(id, { elements, annotations = [], overlays, upright }) {
  return createScheme({
    id: `example-${id}`,
    name: t(`examples:cards.${id}.title`),
    sourceExampleId: id,
    createdAt: BUNDLED_AT,
    elements,
    annotations: annotations.map((mark, i) => ({
      id: `mark-${i + 1}`,
      ...mark,
      text: mark.text && t(`examples:labels.${mark.text}`),
    })),
    overlays,
    upright,
  });
}

const ENGLISH_NAMES = keyedBy(Object.keys(BY_CATEGORY), (id) =>
  sayInEnglish(phrase(`catalog:categories.${id}`)),
);

export const CATEGORIES = Object.values(ENGLISH_NAMES);

/**
 * Its file runs when `read` is first called, so the catalog waits only for those that it shows.
 * Its words are read whenever they are used, and its scheme once for each language.
 */
function defineExample({ id, categoryId, read }, sortIndex) {
  const schemes = {};
  return {
    id,
    categoryId,
    category: ENGLISH_NAMES[categoryId],
    supports3D: true,
    sortIndex,
    get tags() {
      return read().tags;
    },
    get figures() {
      return read().figures ?? {};
    },
    get experiments() {
      return read().experiments;
    },
    get title() {
      return t(`examples:cards.${id}.title`);
    },
    get idea() {
      return t(`examples:cards.${id}.idea`);
    },
    get topics() {
      return t(`examples:cards.${id}.topics`).split(/\s*·\s*/);
    },
    get scheme() {
      return (schemes[currentLanguage().locale] ??= schemeOf(id, read()));
    },
  };
}

/** Every bundled example, in the catalog's order. notes.js, which loads later, has their notes. */
export const examples = Object.entries(BY_CATEGORY)
  .flatMap(([categoryId, readers]) =>
    Object.entries(readers).map(([id, read]) => ({ id, categoryId, read })),
  )
  .map(defineExample);

export const findExample = (id) => examples.find((example) => example.id === id);
