// What a pupil must be told about the elements, since paper has no inspector.
import { VISIBLE_NM } from "../drawing/index.js";
import {
  FEWEST_GRATING_OPENINGS,
  focalLengthOf,
  hasOrders,
  isBirefringent,
  isBlock,
  isCurvedMirror,
  isFilter,
  isGlassLens,
  isGraded,
  isLens,
  isSource,
  isTank,
  linePitchMm,
  takesReadings,
} from "../kinds/index.js";
import { indexAt } from "../materials/index.js";
import { formatAmount, formatFixed, t } from "../text/index.js";

// More would hide the diagram, and nobody works through so many by hand.
const MOST_VALUES = 6;
const INDEX_DECIMALS = 3;

function indexText({ props }, wavelengthsNm) {
  const indices = wavelengthsNm.map((nm) => indexAt(props, nm));
  if (indices.every((index) => index === 1)) return null;
  const [least, most] = [Math.min, Math.max].map((end) =>
    formatFixed(end(...indices), INDEX_DECIMALS),
  );
  return least === most
    ? t("worksheet:values.index", { index: least })
    : t("worksheet:values.indexRange", { least, most });
}

function bandText({
  props: {
    passBandNm: [from, to],
    invertBand,
  },
}) {
  if (from <= VISIBLE_NM[0] && to >= VISIBLE_NM[1]) return null;
  const ends = { from: Math.round(from), to: Math.round(to) };
  return t(invertBand ? "worksheet:values.blocks" : "worksheet:values.passes", ends);
}

function valueText(element, { wavelengthsNm, needsColours, hasTank, units }) {
  const { props } = element;
  const stated = (id, value, unit) =>
    `${t(`textbook:symbols.${id}`)} = ${formatAmount(value, unit, units, { digits: 4 })}`;
  if (hasOrders(element)) {
    if (props.count === 1) return stated("slitWidth", props.widthMm, "fineMm");
    const id = props.count < FEWEST_GRATING_OPENINGS ? "slitSeparation" : "lineSpacing";
    return stated(id, linePitchMm(props), "fineMm");
  }
  // In a liquid, a glass lens has another focal length.
  const isImmersed = hasTank && isGlassLens(element);
  if (isLens(element) && !isImmersed) return stated("focalLength", focalLengthOf(props), "mm");
  if (isCurvedMirror(element)) return stated("radius", Math.abs(props.curvatureMm), "mm");
  if (isFilter(element)) return bandText(element);
  if (isSource(element) && needsColours && props.wavelengthsNm.length === 1)
    return stated("wavelength", props.wavelengthsNm[0], "nm");
  const hasOneIndex =
    (isBlock(element) || isImmersed) && !isBirefringent(element) && !isGraded(element);
  return hasOneIndex ? indexText(element, wavelengthsNm) : null;
}

/** `[element, words]` for each element that has a value to state, such as "f = 60 mm". */
export function valuesOf(elements, units) {
  const enabled = elements.filter((element) => element.enabled);
  const wavelengthsNm = enabled.filter(isSource).flatMap(({ props }) => props.wavelengthsNm);
  const onlyMixes =
    new Set(wavelengthsNm).size > 1 && enabled.every((it) => isSource(it) || takesReadings(it));
  const bench = {
    wavelengthsNm,
    needsColours: onlyMixes || enabled.some(hasOrders),
    hasTank: enabled.some(isTank),
    units,
  };
  const values = enabled
    .map((element) => [element, valueText(element, bench)])
    .filter(([, words]) => words);
  return values.length > MOST_VALUES ? [] : values;
}
