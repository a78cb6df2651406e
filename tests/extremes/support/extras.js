// What a scheme holds beside its elements, at the limits of the format.
import { ELEMENT_FIELDS, isSource } from "../../../modules/kinds/index.js";
import { measuresOf, quantitiesOf, unitOf } from "../../../modules/quantities/index.js";
import { formsOf } from "../../../modules/results/index.js";
import {
  ANNOTATION_POINTS,
  ANNOTATION_TEXT,
  ATTACHMENT_ID_COUNTS,
  LETTERING_FIELDS,
  LIMITS,
} from "../../../modules/scheme/index.js";
import { endsAmong, endsOf, listOf } from "./ends.js";

const { MAX_SAFE_INTEGER, MAX_VALUE, MIN_VALUE } = Number;
const COUNTS = [0, 0, 0, 0, 1, 2, 31, 63, -1, MAX_SAFE_INTEGER];
const READINGS = [null, 0, MIN_VALUE, 1e-9, 1, 90, LIMITS.reading, -LIMITS.reading];

/** Most name a source first, as the app's own do. A file may name any element. */
function attachmentOf(elements, random) {
  const [to, counts] = random.pick(Object.entries(ATTACHMENT_ID_COUNTS));
  const count = random.pick(counts);
  const namesSource = (count > 1 || to === "ray") && random.chance(0.9);
  const among = (i) => (i === 0 && namesSource ? elements.filter(isSource) : elements);
  return {
    to,
    ids: listOf(count, (i) => random.pick(among(i))?.id ?? "gone"),
    ...Object.fromEntries(
      ["index", "ray", "colour", "order"].map((name) => [name, random.pick(COUNTS)]),
    ),
    branch: random.pick(["transmitted", "extraordinary", "reflected", "diffracted"]),
    part: random.pick([0, 0.5, 1]),
    distanceMm: random.pick([0, 10, -MAX_VALUE, MAX_VALUE]),
  };
}

/** They lie either about the bench, or at the ends of the board. */
export function annotationsOf(count, elements, random, isNear = random.chance(0.5)) {
  const coordinate = () =>
    isNear ? Math.round(random.between(-100, 100)) : random.pick(endsOf(ELEMENT_FIELDS.x));
  return listOf(count, (i) => {
    const [kind, points] = random.pick(Object.entries(ANNOTATION_POINTS));
    return {
      id: `note-${i}`,
      kind,
      points: listOf(points, () => listOf(2, coordinate)),
      text: random.pick(endsOf(ANNOTATION_TEXT)),
      ...(kind === "label" && random.chance(0.5) && endsAmong(LETTERING_FIELDS, random)),
      ...(random.chance(0.5) && {
        attachments: listOf(points, () => attachmentOf(elements, random)),
      }),
    };
  });
}

/** A table of readings, of which some columns read what is no longer there. */
export function resultsOf([rowCount, columnCount], { elements, annotations }, random) {
  const items = [...elements, ...annotations];
  const quantities = [...quantitiesOf(elements.slice(-3).concat(elements.slice(0, 2)))];
  const gone = { quantity: ["intensity", "gone"], unit: "share" };
  const columns = listOf(columnCount, () => {
    const quantity = random.pick(random.chance(0.2) ? measuresOf(annotations) : quantities);
    const column = quantity ? { quantity, unit: unitOf(quantity, items) } : gone;
    return { ...column, title: random.pick(["", "W".repeat(LIMITS.labelLength)]) };
  });
  const pools = columns.map(() => listOf(2, () => random.pick(READINGS)));
  function axis() {
    const column = random.pick([...columns.keys()]);
    return { column, form: random.pick(formsOf(columns[column].unit)) };
  }
  return {
    columns,
    rows: listOf(rowCount, () => pools.map(random.pick)),
    signConvention: random.pick(["realIsPositive", "cartesian"]),
    steady: elements.map(({ id }) => ({ id, values: { x: LIMITS.reading, width: 0 } })),
    plot: columnCount > 0 && random.chance(0.5) ? { x: axis(), y: axis() } : null,
  };
}

export function viewOf(random) {
  const [cx, cy] = listOf(2, () => 10 * random.pick(endsOf(ELEMENT_FIELDS.x)));
  return random.chance(0.5)
    ? { zoom: random.pick([1e-6, 2, 1e6]), cx, cy }
    : { zoom: random.pick([1e-6, 2, 1e6]), cx: 0, cy: 0 };
}
