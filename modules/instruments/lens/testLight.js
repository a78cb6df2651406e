// The light with which lenses are measured. It is polarized out of the board, so that a crystal
// passes it as one ray.
import { footLightOf } from "../../engine/index.js";
import { isSource, withDefaults } from "../../kinds/index.js";
import { LINE_NM } from "../../materials/index.js";
import { pointOn } from "../axes.js";

/** An Object gives the light of its foot, as lenses are tested on their axis. */
export function firstSource(elements) {
  const source = elements.find((it) => it.enabled && isSource(it));
  return source && footLightOf(source, elements);
}

/** The wavelength at which foci are quoted: the first source's if it has just one, else the d line. */
export function workingWavelength(elements) {
  const wavelengthsNm = firstSource(elements)?.props.wavelengthsNm ?? [];
  return wavelengthsNm.length === 1 ? wavelengthsNm[0] : LINE_NM.d;
}

export const testSource = (source, wavelengthNm) =>
  withDefaults({
    ...source,
    props: {
      ...source.props,
      wavelengthsNm: [wavelengthNm],
      polarization: "linear",
      polAngleDeg: 90,
    },
  });

/** A ray parallel to an axis, for the tracer to launch. */
export function testRay(axis, heightMm, wavelengthNm) {
  const [x, y] = pointOn(axis, 0, heightMm);
  return { x, y, dx: axis.cos, dy: axis.sin, s1: -1, wavelengthNm };
}
