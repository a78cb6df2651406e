// Legal schemes at the limits of the format. They are built from the table of kinds, so a new field
// or mode is covered at once.
import { examples } from "../../../app/content/index.js";
import { clamp, directionOf, seededRandom, times } from "../../../modules/basics/index.js";
import { ELEMENT_FIELDS, findProblem, KINDS, withDefaults } from "../../../modules/kinds/index.js";
import {
  ANNOTATION_POINTS,
  createScheme,
  LIMITS,
  OVERLAY_FIELDS,
} from "../../../modules/scheme/index.js";

const PLACEMENT = ["x", "y", "angleDeg"];
const TRIES = 8;

const MODES = Object.entries(KINDS).flatMap(([kind, { modes }]) =>
  Object.values(modes).map(({ sample }) => ({ kind, props: sample })),
);

const listOf = (length, make) => Array.from({ length }, (_, i) => make(i));

/** Its hard limits, its slider's ends, and the least size that it may have on either side of 0. */
function endsOf({ min, max, span, integer, minMagnitude = 0 }) {
  const least = minMagnitude || (integer ? 1 : 1e-9);
  return [min, max, ...span, 0, least, -least].filter(
    (value) => value >= min && value <= max && Math.abs(value) >= minMagnitude,
  );
}

const anEnd = (field, random) => random.pick(endsOf(field));
const endLength = ({ minItems, maxItems }, random) => random.pick([minItems, maxItems]);

const END_BY_TYPE = {
  number: anEnd,
  toggle: (_, random) => random.chance(0.5),
  choice: ({ choices }, random) => random.pick(Object.keys(choices)),
  text: (_, random) => random.pick(["Diamond", "Water", "SF11"]),
  glass: ({ parts }, random) => ({ A: anEnd(parts.A, random), B: anEnd(parts.B, random) }),
  band: ({ item }, random) => listOf(2, () => anEnd(item, random)).sort((a, b) => a - b),
  terms: (field, random) =>
    listOf(random.pick([0, 1, 2, field.maxItems]), () => anEnd(field.item, random)),
  wavelengths(field, random) {
    const [from, to] = listOf(2, () => anEnd(field.item, random));
    return listOf(endLength(field, random), (i) => from + ((to - from) * i) / field.maxItems);
  },
  vertices(field, random) {
    const count = endLength(field, random);
    const radii = listOf(2, () => random.pick([0.001, 20, field.item.max]));
    return listOf(count, (i) => times(directionOf(90 + (360 * i) / count), radii[i % 2]));
  },
  materialData: (_, random) => ({
    formula: random.pick([1, 2, 3]),
    terms: listOf(random.pick([1, 3, 21]), () => random.pick([0, 1, 0.55, 1e9, -1e9])),
    rangeNm: listOf(2, () => random.pick([0, 550, 1e6])),
    absorption: listOf(2, (i) => [1e6 * i, random.pick([0, 10_000])]),
  }),
  derived: ({ fallback }) => fallback,
};

const extremeOf = (field, random) =>
  field.nullLabel && random.chance(0.1) ? null : END_BY_TYPE[field.type](field, random);

/** The element with one more of its fields at an end, if a few tries find one that is legal. */
function pushed(element, random) {
  const { fields } = KINDS[element.kind];
  for (let tries = 0; tries < TRIES; tries++) {
    const isPlacement = random.chance(0.1);
    const name = random.pick(isPlacement ? PLACEMENT : Object.keys(fields));
    const change = { [name]: extremeOf((isPlacement ? ELEMENT_FIELDS : fields)[name], random) };
    if (change.materialData) change.material = "Odd glass";
    const changed = {
      ...element,
      ...(isPlacement ? change : { props: { ...element.props, ...change } }),
    };
    if (!findProblem(changed)) return changed;
  }
  return element;
}

function withEnds(given, count, random) {
  const elements = [...given];
  for (let pushes = 0; pushes < count; pushes++) {
    const i = random.pick([...elements.keys()]);
    elements[i] = pushed(elements[i], random);
  }
  return elements;
}

const anyOf = (kinds, x, random) =>
  withDefaults({ ...random.pick(MODES.filter(({ kind }) => kinds.includes(kind))), x });

const anyPiece = (x, random) => anyOf(Object.keys(KINDS), x, random);

function lit(pieces, random) {
  const source = anyOf(["source"], -60, random);
  const shine = random.pick([{}, { beamWidthMm: 12 }, { spreadDeg: 20 }]);
  return [
    { ...source, props: { ...source.props, rayCount: 5, ...shine } },
    ...pieces,
    anyOf(["screen", "detector"], 120, random),
  ];
}

const anExample = (random) => random.pick(examples).scheme.elements;

const LAYOUTS = {
  "one piece at its ends": (random) => lit(withEnds([anyPiece(0, random)], 4, random), random),
  "an example with a field at an end": (random) => withEnds(anExample(random), 1, random),
  "a row at its ends": (random) =>
    withEnds(
      lit(
        listOf(3, (i) => anyPiece(30 * i, random)),
        random,
      ),
      8,
      random,
    ),
  "an example at many ends": (random) => withEnds(anExample(random), 6, random),
  "everything in one place": (random) =>
    withEnds(
      lit(
        listOf(4, () => anyPiece(0, random)),
        random,
      ),
      2,
      random,
    ).map((element) => (random.chance(0.7) ? { ...element, x: 0 } : element)),
  "an example twice over": (random) => Array(2).fill(anExample(random)).flat(),
  "an example in the board's corner": (random) =>
    anExample(random).map((element) => ({
      ...element,
      x: clamp(element.x + LIMITS.distanceMm - 500, 0, LIMITS.distanceMm),
      y: clamp(element.y + 500 - LIMITS.distanceMm, -LIMITS.distanceMm, 0),
    })),
};

const FULL_LAYOUTS = {
  "a full stack of one piece": (random) =>
    lit(Array(LIMITS.elements - 2).fill(pushed(anyPiece(0, random), random)), random),
  "a full row of one piece"(random) {
    const piece = pushed(anyPiece(0, random), random);
    return lit(
      listOf(LIMITS.elements - 2, (x) => ({ ...piece, x })),
      random,
    );
  },
  "a full crowd at its ends"(random) {
    const crowd = listOf(LIMITS.elements - 2, (i) => ({
      ...anyPiece(12 * (i % 10), random),
      y: 25 * Math.floor(i / 10) - 100,
    }));
    return withEnds(lit(crowd, random), LIMITS.elements, random);
  },
};

function annotationsOf(count, random) {
  const point = () => listOf(2, () => anEnd(ELEMENT_FIELDS.x, random));
  return listOf(count, (i) => {
    const [kind, points] = random.pick(Object.entries(ANNOTATION_POINTS));
    const text = random.pick(["", "<&>", "W".repeat(LIMITS.labelLength)]);
    return { id: `note-${i}`, kind, points: listOf(points, point), text };
  });
}

const schemesOf = (layouts, annotationCounts) => (seed) => {
  const random = seededRandom(seed);
  const [name, layOut] = Object.entries(layouts)[seed % Object.keys(layouts).length];
  const overlays = Object.entries(OVERLAY_FIELDS).map(([key, field]) => [
    key,
    extremeOf(field, random),
  ]);
  return createScheme({
    name: `${name}, seed ${seed}`,
    upright: random.chance(0.5),
    overlays: Object.fromEntries(overlays),
    elements: layOut(random).map((element, i) => ({ ...element, id: `element-${i}` })),
    annotations: annotationsOf(random.pick(annotationCounts), random),
  });
};

/** `(seed) => scheme`, of a few elements. */
export const extremeScheme = schemesOf(LAYOUTS, [0, 0, 0, 3]);

/** The same with as many elements as a scheme may hold. */
export const fullScheme = schemesOf(FULL_LAYOUTS, [0, LIMITS.annotations]);
