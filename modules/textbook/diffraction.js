import { asinDeg, distance, headingDeg, originOf, sinDeg, tanDeg } from "../basics/index.js";
import { describeFace, endOf, endsOf, MM_PER_NM, traceRays } from "../engine/index.js";
import {
  elementLabel,
  FEWEST_GRATING_OPENINGS,
  hasOrders,
  isFilter,
  isMirror,
  isSource,
  linePitchMm,
  takesReadings,
} from "../kinds/index.js";
import { phrase, subscriptOf } from "../text/index.js";
import { equation, over, quantity, TIMES, working } from "./working.js";

const MOST = { orders: 4, wavelengths: 4, plates: 2 };
const PERPENDICULAR_WITHIN_DEG = 0.005;

function patternOf({ props: { count = FEWEST_GRATING_OPENINGS } }) {
  if (count >= FEWEST_GRATING_OPENINGS) return { id: "grating", spacingId: "lineSpacing" };
  return count > 1
    ? { id: "doubleSlit", spacingId: "slitSeparation" }
    : { id: "singleSlit", spacingId: "slitWidth" };
}

/** The screen straight ahead, as `{id, mm}`, or null if the light meets anything but a filter first. */
function screenAhead(plate, angleDeg, elements) {
  const others = elements.filter((it) => it !== plate && !isSource(it) && !isFilter(it));
  const onward = { id: "", kind: "source", x: plate.x, y: plate.y, angleDeg };
  const rays = traceRays([...others, onward], { budget: 1 });
  const end = others[rays.element[0]];
  return end && takesReadings(end)
    ? { id: end.id, mm: distance(originOf(plate), endOf(rays, 0)) }
    : null;
}

/** The small-angle formula for what a screen shows, as `{size, law}`. */
function onScreen(pattern, wavelength, D, spacing) {
  const sizeMm = (wavelength.value * MM_PER_NM * D.value) / spacing.value;
  const isSingle = pattern.id === "singleSlit";
  const size = isSingle
    ? quantity("centralWidth", 2 * sizeMm, "mm")
    : quantity("fringeSpacing", sizeMm, "mm");
  const top = [...(isSingle ? ["2", TIMES] : []), wavelength, TIMES, D];
  return { size, law: equation(size.id, size, "=", over(top, spacing)) };
}

function colourWorking({ plate, title, face, source, screen }, wavelengthNm, index) {
  const pattern = patternOf(plate);
  const isSingle = pattern.id === "singleSlit";
  const spacingMm = isSingle ? plate.props.widthMm : linePitchMm(plate.props);
  const spacing = quantity(pattern.spacingId, spacingMm, "fineMm");
  const wavelength = quantity("wavelength", wavelengthNm / face.n1, "nm");
  const i =
    face.incidenceDeg > PERPENDICULAR_WITHIN_DEG && quantity("incidence", face.incidenceDeg, "deg");

  // Slanting light has more orders on the side of the normal, and those are the ones given.
  const step = (wavelength.value * MM_PER_NM) / spacingMm;
  const lean = i ? sinDeg(i.value) : 0;
  const highest = Math.floor((1 + lean) / step);
  const angles = Array.from({ length: Math.min(highest, MOST.orders) }, (_, k) => {
    const degrees = asinDeg((k + 1) * step - lean);
    const order = { number: k + 1, mark: subscriptOf(k + 1) };
    return quantity(isSingle ? "minimum" : "maximum", degrees, "deg", order);
  });
  const sines = i ? ["(", "sin", i, "+", "sin", angles[0], ")"] : ["sin", angles[0]];
  const byAngle =
    highest > 0
      ? equation(pattern.id, spacing, TIMES, ...sines, "=", quantity("order", 1), TIMES, wavelength)
      : equation(pattern.id, spacing, "<", wavelength);

  const D = screen !== null && !i && highest > 0 && quantity("screenDistance", screen.mm, "mm");
  const fringes = D && pattern.id !== "grating" && onScreen(pattern, wavelength, D, spacing);
  const y = D && !fringes && quantity("orderPlace", screen.mm * tanDeg(angles[0].value), "mm");
  return working({
    id: `${plate.id} colour ${index}`,
    elementId: plate.id,
    title,
    equations: [
      fringes.law,
      byAngle,
      y && equation("orderPlace", y, "=", D, TIMES, "tan", angles[0]),
    ],
    quantities: [wavelength, spacing, i, D, fringes.size, ...angles, y],
    highlights: [fringes && angles[0], y, ...angles.slice(1)],
    verdict: phrase(`textbook:outcomes.${isSingle ? "minima" : "orders"}`, { count: highest }),
    basis: { law: "diffraction", sourceId: source.id, screenId: screen?.id },
    notes: [
      fringes && phrase("textbook:notes.smallAngles"),
      face.n1 !== 1 && phrase("textbook:notes.wavelengthInMedium"),
    ],
  });
}

/** Of the segments that end on an element, the one nearest its middle; or −1. */
function segmentOnto(rays, element) {
  const index = rays.elements.indexOf(element);
  let [nearest, least] = [-1, Infinity];
  for (let i = rays.element.indexOf(index); i >= 0; i = rays.element.indexOf(index, i + 1)) {
    const gap = distance(endOf(rays, i), originOf(element));
    if (gap < least) [nearest, least] = [i, gap];
  }
  return nearest;
}

/** A Working for each colour on each lit slit or grating. Of many colours, the two at the ends. */
export function diffractionWorkings(rays) {
  const { elements } = rays;
  return elements
    .filter(hasOrders)
    .slice(0, MOST.plates)
    .flatMap((plate) => {
      const segment = segmentOnto(rays, plate);
      if (segment < 0) return [];
      const heading = headingDeg(...endsOf(rays, segment));
      const lit = {
        plate,
        title: elementLabel(plate, elements),
        face: describeFace(rays, segment),
        source: elements[rays.source[segment]],
        screen: isMirror(plate) ? null : screenAhead(plate, heading, elements),
      };
      const all = lit.source.props.wavelengthsNm;
      const shown = all.length > MOST.wavelengths ? [Math.min(...all), Math.max(...all)] : all;
      return shown.map((nm, i) => colourWorking(lit, nm, i));
    });
}
