// The lines of a narrow spectrum lie too close to tell apart, so its ends are named, as in a book.
import { between, distance, groupBy, middleItem } from "../basics/index.js";
import { text, visiblePart } from "../drawing/index.js";
import { endsOf } from "../engine/index.js";
import { branchesOf, pathFrom } from "../instruments/index.js";
import { colourNameOf } from "./ink.js";

const MOST_SOURCES = 2;
const ALONG = 0.75;
const LEAST_WIDTH = 3;
const GAP = 24;

/** For the segments that one source `launched`. */
function endShapes(rays, launched, frame) {
  const byColour = groupBy(launched, (i) => rays.wavelengthNm[i]);
  const ends = [Math.min, Math.max].map((extreme) => {
    const nm = extreme(...byColour.keys());
    const last = pathFrom(rays, middleItem(byColour.get(nm))).at(-1);
    const [from, to] = visiblePart(frame, ...endsOf(rays, last));
    const surface = rays.surface[rays.parent[last]];
    return { name: colourNameOf(nm), surface, at: from && between(from, to, ALONG) };
  });
  const [short, long] = ends;
  const areSideBySide = short.at && long.at && short.surface === long.surface;
  const width = areSideBySide ? distance(short.at, long.at) : 0;
  if (width < LEAST_WIDTH || short.name === long.name) return [];
  return ends.map(({ name, at }, i) =>
    text(frame, between(at, ends[1 - i].at, -GAP / width), name),
  );
}

export function spectrumNameShapes(rays, frame) {
  const isMixed = (i) => rays.elements[rays.source[i]].props.wavelengthsNm.length > 1;
  const bySource = groupBy(branchesOf(rays, -1).filter(isMixed), (i) => rays.source[i]);
  return Array.from(bySource.values())
    .slice(0, MOST_SOURCES)
    .flatMap((launched) => endShapes(rays, launched, frame));
}
