// The ends of every field, and legal elements that have them. They come from the table of kinds, so a
// new field or mode is covered at once.
import { directionOf, memoized, times } from "../../../modules/basics/index.js";
import { ELEMENT_FIELDS, findProblem, KINDS, withDefaults } from "../../../modules/kinds/index.js";

const TRIES = { push: 8, host: 4000 };
const TABLE_ROWS = 200;

export const listOf = (length, make) => Array.from({ length }, (_, i) => make(i));

const pairsOf = (firsts, seconds) => firsts.flatMap((a) => seconds.map((b) => [a, b]));
const tableOf = (rows, value) => listOf(rows, (i) => [(1e6 * i) / (rows - 1), value]);

const ENDS_BY_TYPE = {
  /** Its hard limits, its slider's ends, and the least size that it may have on either side of 0. */
  number({ min, max, span, integer, minMagnitude = 0 }) {
    const least = minMagnitude || (integer ? 1 : 1e-9);
    return [...new Set([min, max, ...span, 0, least, -least])].filter(
      (value) => value >= min && value <= max && Math.abs(value) >= minMagnitude,
    );
  },
  toggle: () => [false, true],
  choice: ({ choices }) => Object.keys(choices),
  text: ({ maxLength, mayBeBlank }) => [
    ...(mayBeBlank ? [""] : ["Diamond", "Water"]),
    "<&>",
    ...["W", "🌈"].map((letter) => letter.repeat(maxLength)),
  ],
  glass: ({ parts }) => pairsOf(endsOf(parts.A), endsOf(parts.B)).map(([A, B]) => ({ A, B })),
  band: ({ item: { min, max, fallback } }) =>
    pairsOf([min, fallback, max], [min, fallback, max]).filter(([from, to]) => from <= to),
  terms: ({ item, maxItems }) => [
    [],
    ...pairsOf([1, maxItems], endsOf(item)).map(([count, end]) => Array(count).fill(end)),
  ],
  wavelengths: ({ item, maxItems }) => [
    ...endsOf(item).map((end) => [end]),
    ...[[item.min, item.max], item.span, [item.fallback, item.fallback]].map(([from, to]) =>
      listOf(maxItems, (i) => from + ((to - from) * i) / (maxItems - 1)),
    ),
  ],
  /** Polygons and stars, and the board's own corners. */
  vertices: ({ item: { min, max }, minItems, maxItems }) => [
    [[min, min], [max, min], [max, max], [min, max]], // prettier-ignore
    ...pairsOf([minItems, maxItems], pairsOf([0.001, 20, max], [0.001, 20, max])).map(
      ([count, radii]) =>
        listOf(count, (i) => times(directionOf(90 + (360 * i) / count), radii[i % 2])),
    ),
  ],
  materialData: () => [
    ...pairsOf([1, 2, 3], [[0], [1, 1, 0.55], Array(21).fill(1e9), Array(21).fill(-1e9)]).map(
      ([formula, terms]) => ({ formula, terms, rangeNm: [0, 1e6], absorption: tableOf(2, 0) }),
    ),
    ...[1, 10].map((index) => ({
      formula: 1,
      terms: [1],
      rangeNm: [1e6, 0],
      indices: tableOf(TABLE_ROWS, index),
      absorption: tableOf(TABLE_ROWS, index > 1 ? 10_000 : 0),
    })),
  ],
  derived: ({ fallback }) => [fallback],
};

export const endsOf = memoized((field) => [
  ...ENDS_BY_TYPE[field.type](field),
  ...(field.nullLabel ? [null] : []),
]);

/** One end of each of some fields, by name. */
export const endsAmong = (fields, random) =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, random.pick(endsOf(fields[name]))]));

/** An element in any mode of one of the kinds. */
export const anyOf = (kinds, random) =>
  withDefaults(
    random.pick(
      kinds.flatMap((kind) =>
        Object.values(KINDS[kind].modes).map(({ sample }) => ({ kind, props: sample })),
      ),
    ),
  );

const fieldsOf = (kind) => ({ ...ELEMENT_FIELDS, ...KINDS[kind].fields });

function withField(element, name, value) {
  if (name in ELEMENT_FIELDS) return { ...element, [name]: value };
  const named = name === "materialData" && value && { material: "Odd glass" };
  return { ...element, props: { ...element.props, ...named, [name]: value } };
}

function withAnyEnd(element, random) {
  const fields = random.chance(0.15) ? ELEMENT_FIELDS : KINDS[element.kind].fields;
  const name = random.pick(Object.keys(fields));
  return withField(element, name, random.pick(endsOf(fields[name])));
}

/** The element with one more of its fields at an end, if a few tries find one that is legal. */
export function pushed(element, random) {
  for (let tries = 0; tries < TRIES.push; tries++) {
    const changed = withAnyEnd(element, random);
    if (!findProblem(changed)) return changed;
  }
  return element;
}

const limitsAmong = (fields, kinds) =>
  Object.keys(fields).flatMap((name) =>
    endsOf(fields[name]).map((value) => ({ kinds, name, value })),
  );

/** Each end of each field that an element has, as `{kinds, name, value}`. */
export const FIELD_ENDS = [
  ...limitsAmong(ELEMENT_FIELDS, Object.keys(KINDS)),
  ...Object.entries(KINDS).flatMap(([kind, { fields }]) => limitsAmong(fields, [kind])),
];

/**
 * An element on which one of the FIELD_ENDS has an effect. Other fields give way to make it legal, as
 * a lens must be narrow to have the least radius. It is a plain one if no such element is found.
 */
export function elementWith({ kinds, name, value }, random) {
  for (let tries = 0; tries < TRIES.host; tries++) {
    const others = listOf(tries % 4, () => withAnyEnd);
    const host = others.reduce((element, change) => change(element, random), anyOf(kinds, random));
    const element = withField(host, name, value);
    const isUsed = fieldsOf(element.kind)[name].usedWhen?.(element.props) ?? true;
    if (isUsed && !findProblem(element)) return element;
  }
  return anyOf(kinds, random);
}
