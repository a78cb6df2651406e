// Legal schemes at the limits of the format. Each family is a function `(seed) => scheme`.
import { examples } from "../../../app/content/index.js";
import { clamp, directionOf, seededRandom, times } from "../../../modules/basics/index.js";
import { isSource, KINDS } from "../../../modules/kinds/index.js";
import {
  createScheme,
  LIMITS,
  OVERLAY_FIELDS,
  SCHEME_FIELDS,
} from "../../../modules/scheme/index.js";
import { anyOf, elementWith, endsAmong, FIELD_ENDS, listOf, pushed } from "./ends.js";
import { annotationsOf, resultsOf, viewOf } from "./extras.js";

const PIECES = LIMITS.elements - 2;
const FULL_TABLE = [LIMITS.resultRows, LIMITS.resultColumns];

const withProps = (element, props) => ({ ...element, props: { ...element.props, ...props } });
const anyPiece = (random, x = 0) => ({ ...anyOf(Object.keys(KINDS), random), x });
const anExample = (random) => random.pick(examples).scheme.elements;
const inRows = (pieces) =>
  pieces.map((piece, i) => ({ ...piece, x: 12 * (i % 10), y: 25 * Math.floor(i / 10) - 100 }));

function withEnds(given, count, random) {
  const elements = [...given];
  for (let pushes = 0; pushes < count; pushes++) {
    const i = random.pick([...elements.keys()]);
    elements[i] = pushed(elements[i], random);
  }
  return elements;
}

function aLamp(random) {
  const shine = random.pick([{}, { beamWidthMm: 12 }, { spreadDeg: 20 }]);
  return withProps({ ...anyOf(["source"], random), x: -60 }, { rayCount: 5, ...shine });
}

/** An eye must face the light to see it. */
const aTarget = (random) => ({
  ...anyOf(["screen", "detector"], random),
  x: 120,
  angleDeg: random.pick([0, 180]),
});

const lit = (pieces, random) => [aLamp(random), ...pieces, aTarget(random)];

/** A body or a sheet with as many faces as one element can have. */
function aStar(random) {
  const innerMm = random.pick([4, 39]);
  const points = listOf(LIMITS.vertices, (i) =>
    times(directionOf((360 * i) / LIMITS.vertices), i % 2 ? 40 : innerMm),
  );
  const arcsDeg = points.map(() => (innerMm > 4 ? 170 : 1));
  return random.pick([
    { kind: "medium", props: { shape: "polygon", vertices: points, arcsDeg } },
    { kind: "crystal", props: { shape: "polygon", vertices: points } },
    { kind: "mirror", props: { path: points, arcsDeg: points.map(() => 350), reflectance: 0.5 } },
    { kind: "slit", props: { path: points, arcsDeg } },
  ]);
}

const LAYOUTS = {
  "one piece at its ends": (random) => lit(withEnds([anyPiece(random)], 4, random), random),
  "an example with a field at an end": (random) => withEnds(anExample(random), 1, random),
  "a row at its ends"(random) {
    const row = listOf(3, (i) => anyPiece(random, 30 * i));
    return withEnds(lit(row, random), 8, random);
  },
  "an example at many ends": (random) => withEnds(anExample(random), 6, random),
  "everything in one place"(random) {
    const pile = listOf(4, () => anyPiece(random));
    return withEnds(lit(pile, random), 2, random).map((element) =>
      random.chance(0.7) ? { ...element, x: 0 } : element,
    );
  },
  "an example twice over": (random) => Array(2).fill(anExample(random)).flat(),
  "an example in the board's corner": (random) =>
    anExample(random).map((element) => ({
      ...element,
      x: clamp(element.x + LIMITS.distanceMm - 500, 0, LIMITS.distanceMm),
      y: clamp(element.y + 500 - LIMITS.distanceMm, -LIMITS.distanceMm, 0),
    })),
  "next to nothing": (random) =>
    listOf(random.pick([1, 2]), () => pushed(anyPiece(random), random)),
  nothing: () => [],
};

const FULL_LAYOUTS = {
  "a stack of one piece": (random) =>
    lit(Array(PIECES).fill(pushed(anyPiece(random), random)), random),
  "a row of one piece"(random) {
    const piece = pushed(anyPiece(random), random);
    const row = listOf(PIECES, (x) => ({ ...piece, x }));
    return lit(row, random);
  },
  "a crowd at its ends"(random) {
    const crowd = inRows(listOf(PIECES, () => anyPiece(random)));
    return withEnds(lit(crowd, random), LIMITS.elements, random);
  },
  "stars of many faces"(random) {
    const star = aStar(random);
    const stars = listOf(PIECES, (i) => ({ ...star, angleDeg: 0.37 * i }));
    return lit(random.chance(0.5) ? stars : inRows(stars), random);
  },
  "full sources and many targets"(random) {
    const wavelengthsNm = listOf(LIMITS.wavelengths, (i) => 400 + 9 * i);
    const lamp = withProps(aLamp(random), { wavelengthsNm, rayCount: LIMITS.raysPerSource });
    const fan = (element) =>
      listOf(PIECES / 2, (i) => ({ ...element, x: element.x - i / 2, y: i - 24 }));
    return [...fan(lamp), anyOf(["lens"], random), anyPiece(random, 40), ...fan(aTarget(random))];
  },
  "an example many times over"(random) {
    const [elements, stepMm] = [anExample(random), random.pick([0, 1, 500])];
    return listOf(LIMITS.elements, (i) => {
      const element = elements[i % elements.length];
      return { ...element, y: element.y + stepMm * Math.floor(i / elements.length) };
    });
  },
};

function schemeOf(id, given, { annotationCount = 0, tableSize }, random) {
  const { elements } = createScheme({
    elements: given.map((element, i) => ({ ...element, id: `element-${i}` })),
  });
  const annotations = annotationsOf(annotationCount, elements, random);
  return createScheme({
    ...endsAmong(SCHEME_FIELDS, random),
    id,
    elements,
    annotations,
    overlays: endsAmong(OVERLAY_FIELDS, random),
    results: tableSize ? resultsOf(tableSize, { elements, annotations }, random) : null,
    view: viewOf(random),
  });
}

const familyOf = (layouts, annotationCounts, tableSizes) => (seed) => {
  const random = seededRandom(seed);
  const [name, layOut] = Object.entries(layouts)[seed % Object.keys(layouts).length];
  const [annotationCount, tableSize] = [annotationCounts, tableSizes].map(random.pick);
  return schemeOf(`${name}, seed ${seed}`, layOut(random), { annotationCount, tableSize }, random);
};

/** Each has the `count` of seeds in a row that take it through all that it varies. */
export const FAMILIES = {
  ends: {
    count: FIELD_ENDS.length,
    schemeOf(seed) {
      const [random, end] = [seededRandom(seed), FIELD_ENDS[seed % FIELD_ENDS.length]];
      const element = elementWith(end, random);
      const elements = isSource(element)
        ? [element, anyPiece(random, 60), aTarget(random)]
        : lit([element], random);
      return schemeOf(`an end of ${element.kind}.${end.name}, seed ${seed}`, elements, {}, random);
    },
  },
  small: {
    count: Object.keys(LAYOUTS).length,
    schemeOf: familyOf(LAYOUTS, [0, 1, 6], [null, [0, 0], [1, 0], [1, 1], [3, 2], FULL_TABLE]),
  },
  full: {
    count: Object.keys(FULL_LAYOUTS).length,
    schemeOf: familyOf(FULL_LAYOUTS, [0, LIMITS.annotations], [null, FULL_TABLE]),
  },
};
