import { cosDeg, sinDeg } from "../../basics/index.js";
import { polarizationOf } from "../../engine/index.js";

const UNPOLARIZED_BELOW = 0.005;
const POLARIZED_ABOVE = 0.95;
const SAME_WITHIN_DEG = 1;
const ELLIPSE_STEPS = 24;

/** The state of a Stokes vector, with the id of its `form`, and whether it `hasAxis` and `turns`. */
export function describePolarization(stokes) {
  const state = polarizationOf(...stokes);
  const { degree, ellipticityDeg } = state;
  if (degree < UNPOLARIZED_BELOW) {
    return { ...state, form: "none", hasAxis: false, turns: false };
  }
  const turns = Math.abs(ellipticityDeg) > SAME_WITHIN_DEG;
  const hasAxis = Math.abs(ellipticityDeg) < 45 - SAME_WITHIN_DEG;
  const shape = hasAxis ? (turns ? "elliptical" : "linear") : "circular";
  const form = degree > POLARIZED_ABOVE ? shape : `partly.${shape}`;
  return { ...state, form, hasAxis, turns };
}

/**
 * A state as runs of points [out of the board, in the board] within a unit circle. Polarized light
 * is its ellipse, with an arrowhead for the way it turns. Other light is a star whose spokes are as
 * long as what a polarizer along them would pass.
 */
export function polarizationFigure(stokes) {
  const { angleDeg, ellipticityDeg, degree, turns } = describePolarization(stokes);
  const [cos, sin] = [cosDeg(angleDeg), sinDeg(angleDeg)];
  const at = (major, minor) => [major * sin + minor * cos, major * cos - minor * sin];

  if (degree <= POLARIZED_ABOVE) {
    const linear = degree * cosDeg(2 * ellipticityDeg);
    return [0, 45, 90, 135].map((spoke) => {
      const length = (1 + linear * cosDeg(2 * spoke)) / (1 + linear);
      return [-length, length].map((end) => at(end * cosDeg(spoke), end * sinDeg(spoke)));
    });
  }
  if (!turns) return [[at(-1, 0), at(1, 0)]];

  const major = 0.8;
  const minor = (major * sinDeg(ellipticityDeg)) / cosDeg(ellipticityDeg);
  const ellipse = Array.from({ length: ELLIPSE_STEPS + 1 }, (_, step) => {
    const phase = (2 * Math.PI * step) / ELLIPSE_STEPS;
    return at(major * Math.cos(phase), minor * Math.sin(phase));
  });
  return [ellipse, [at(0.16, minor - 0.26), at(-0.16, minor), at(0.16, minor + 0.26)]];
}
