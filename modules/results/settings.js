// What a pupil changes between one row and the next.
import { memoized } from "../basics/index.js";
import {
  hasPolarizingAxis,
  isBlock,
  isDiffractor,
  isMirror,
  isObject,
  takesReadings,
} from "../kinds/index.js";
import { distanceParameterOf, essentialsOf, numbersOf } from "../studio/index.js";
import { likeliestNumber } from "../sweep/index.js";

const PLACEMENT = ["x", "y", "angle"];
/** These say how the bench was moved, better than any coordinate would. */
const PLACING_READINGS = ["objectDistance", "incidence"];
const SAME_WITHIN = 1e-9;

const isCorner = ({ id }) => id.startsWith("vertices.");

const valuesOf = memoized((item) =>
  Object.fromEntries(
    (item.props ? numbersOf(item) : [])
      .filter((number) => !isCorner(number))
      .map(({ id, get }) => [id, get(item)])
      .filter(([, value]) => Number.isFinite(value))
      .map(([id, value]) => [id, value + 0]),
  ),
);

const differs = (value, other) => !(Math.abs(value - other) <= SAME_WITHIN * Math.abs(value));

/** Those of the ids that did not merely follow an earlier one, as a power follows a focal length. */
function independent(ids, element, before) {
  let undone = element;
  return ids.filter((id) => {
    const number = numbersOf(undone).find((other) => other.id === id);
    if (!number || !differs(before[id], valuesOf(undone)[id])) return false;
    undone = number.set(undone, before[id]).elements?.[0] ?? undone;
    return true;
  });
}

function changesTo(element, before, showsPlacement) {
  const now = valuesOf(element);
  const changed = Object.keys(now).filter((id) => id in before && differs(before[id], now[id]));
  const ofProps = changed.filter((id) => !PLACEMENT.includes(id));
  const essential =
    ofProps.length > 1 ? essentialsOf(element).filter((id) => ofProps.includes(id)) : [];
  return [
    ...changed.filter((id) => PLACEMENT.includes(id) && (showsPlacement || takesReadings(element))),
    ...(essential.length > 0 ? independent(essential, element, before) : ofProps.slice(0, 1)),
  ];
}

/** The parameters that have changed for the first time, as quantities. */
export function changedSettings({ columns, steady }, elements) {
  const showsPlacement = !columns.some(({ quantity: [name] }) => PLACING_READINGS.includes(name));
  return elements.flatMap((element) => {
    const before = steady.find(({ id }) => id === element.id)?.values ?? {};
    return changesTo(element, before, showsPlacement).map((id) => ["parameter", element.id, id]);
  });
}

/** What a quantity that has no column yet was in an earlier row, or null if that is not known. */
export function steadyValue({ steady }, [name, itemId, parameterId], row) {
  const { values, fromRow = 0 } = steady.find(({ id }) => id === itemId) ?? {};
  return name === "parameter" && row >= fromRow ? (values?.[parameterId] ?? null) : null;
}

/** The `steady` of some results, once a row has been read from these elements and annotations. */
export const stillSteady = ({ rows, steady }, items) =>
  items.map((item) => {
    const now = valuesOf(item);
    const before = rows.length > 0 ? steady.find(({ id }) => id === item.id) : { values: now };
    // An item that joined late was not there in the first rows, but a change to it still counts.
    if (!before) return { id: item.id, values: now, fromRow: rows.length };
    const kept = Object.entries(before.values).filter(([id, value]) => !differs(value, now[id]));
    return { id: item.id, ...before, values: Object.fromEntries(kept) };
  });

/**
 * The `{element, parameter}` that a pupil is likeliest to change next: that of the selected element,
 * or else of the bench's usual practical. Null if there is none.
 */
export function likeliestSetting(elements, selection) {
  const candidates = [
    elements.find(({ id }) => id === selection[0]),
    elements.findLast(hasPolarizingAxis),
    ...[isDiffractor, isObject, isBlock, isMirror].map((isWanted) => elements.find(isWanted)),
  ];
  for (const element of candidates.filter((it) => it && !it.locked)) {
    const parameter = distanceParameterOf(element, elements) ?? likeliestNumber(element);
    if (parameter) return { element, parameter };
  }
  return null;
}
