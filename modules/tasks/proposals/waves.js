// Slits, gratings and polarizers.
import { asinDeg, cosDeg, sinDeg } from "../../basics/index.js";
import {
  FEWEST_GRATING_OPENINGS,
  hasPolarizingAxis,
  isBlock,
  isDiffractor,
  takesReadings,
} from "../../kinds/index.js";
import { phrase } from "../../text/index.js";
import { turnOfAxis } from "./movers.js";
import { gapTo, isQuickToRead, parameter, placeOf, setting } from "./topics.js";

const NM_PER_MM = 1e6;

/** The `size` that is given of the openings, and a function that turns it into millimetres and back. */
function openingsOf({ props: { count } }) {
  if (count >= FEWEST_GRATING_OPENINGS)
    return { size: "linesPerMm", angle: "firstOrder", inMm: (lines) => 1 / lines };
  const inMm = (mm) => mm;
  return count > 1
    ? { size: "slitSeparation", angle: "firstOrder", inMm }
    : { size: "slitWidth", angle: "firstMinimum", inMm };
}

/** @returns {?import("./topics.js").Topic} */
export function diffractionTopic({ source, elements }) {
  const plate = elements.find(isDiffractor);
  if (!plate) return null;
  const [wavelengthNm, ...otherColours] = source.props.wavelengthsNm;
  const isMixed = otherColours.length > 0;
  const { size, angle, inMm } = openingsOf(plate);
  const screen = size === "slitSeparation" && !isMixed && elements.find(takesReadings);
  const seen = screen ? ["fringeSpacing", "screenDistance"] : [angle];
  const sineSeen = screen ? (spacing, distance) => spacing / distance : sinDeg;
  const sine = (nm, given) => nm / NM_PER_MM / inMm(given);
  return {
    about: plate,
    facts: {
      wavelength: isMixed
        ? { value: parameter(source, "wavelengths.0") }
        : {
            ...setting(source, "wavelengths.0"),
            from: [size, ...seen],
            law: (given, ...measured) => inMm(given) * sineSeen(...measured) * NM_PER_MM,
          },
      [size]: {
        ...setting(plate, size),
        from: ["wavelength", ...seen],
        law: (nm, ...measured) => inMm(nm / NM_PER_MM / sineSeen(...measured)),
      },
      ...(screen && {
        screenDistance: {
          value: gapTo(plate, placeOf(screen)),
          label: phrase("tasks:labels.screenDistance"),
        },
        fringeSpacing: {
          value: ["fringeSpacing", screen.id],
          from: ["wavelength", size, "screenDistance"],
          law: (nm, given, distance) => sine(nm, given) * distance,
        },
      }),
      [angle]: {
        value: ["orderAngle", plate.id, { wavelengthNm }],
        from: ["wavelength", size],
        law: (nm, given) => asinDeg(sine(nm, given)),
      },
    },
  };
}

/** @returns {?import("./topics.js").Topic} */
export function polarizerTopic({ source, elements }) {
  const [first, last, ...others] = elements.filter(hasPolarizingAxis);
  const meter = elements.find(takesReadings);
  if (!last || others.length > 0 || !meter || !isQuickToRead(elements)) return null;
  const intensity = ["intensity", meter.id];
  // A material between them may turn each colour by another angle.
  const canBeDark = source.props.wavelengthsNm.length === 1 || !elements.some(isBlock);
  return {
    mover: turnOfAxis(last),
    facts: {
      axes: {
        value: ["abs", ["-", parameter(last, "axis"), parameter(first, "axis")]],
        label: phrase("tasks:labels.axes"),
        control: turnOfAxis(last),
        step: 10,
      },
      transmitted: { value: intensity, from: ["axes"], law: (degrees) => cosDeg(degrees) ** 2 / 2 },
    },
    questions: { dark: canBeDark && { kind: "reach", until: ["<", intensity, 0.002] } },
  };
}
