// A subject's red, green and blue each stand for a band of wavelengths, strongest in its middle.
import { sumOf } from "../../basics/index.js";

// prettier-ignore
const BANDS_NM = [[572, 680], [490, 588], [420, 504]];
const PER_BAND = 12;
/** Unrelated to the golden angle, so that a wavelength keeps to no side of the pupil. */
const STRIDE = 0.7548776662;

const triangular = (part) => (part < 0.5 ? Math.sqrt(part / 2) : 1 - Math.sqrt((1 - part) / 2));

const WAVELENGTHS_NM = BANDS_NM.map(([from, to]) =>
  Array.from({ length: PER_BAND }, (_, i) => from + (to - from) * triangular((i + 0.5) / PER_BAND)),
);

const [BLUE_NM, GREEN_NM, RED_NM] = [450, 550, 640];

/** How far apart blue and red land, from the rims of some Pupils. */
export function colourSpreadMm(pupils) {
  const spreads = pupils.flatMap((pupil) =>
    [-0.8, 0.8].map((x) => {
      const [blue, red] = [BLUE_NM, RED_NM].map(
        (nm) => pupil?.trace(x, 0, pupil.path.tunedTo(nm))?.v,
      );
      return blue === red ? 0 : Math.abs((blue ?? Infinity) - (red ?? Infinity));
    }),
  );
  return Math.max(...spreads);
}

/** Rays that all go the way of one wavelength, and `partOf(nm)`, what is left of another that does. */
export function sharedWay(pupil, wavelengthNm) {
  const tuning = { ...pupil.path.tunedTo(wavelengthNm), gain: 1 };
  tuning.losses = tuning.losses.map(() => 0);
  const weightAt = (it) => pupil.trace(0, 0, it)?.weight ?? it.gain;
  const whole = weightAt(tuning);
  return { tuningOf: () => tuning, partOf: (nm) => weightAt(pupil.path.tunedTo(nm)) / whole };
}

/**
 * Rays that are traced together.
 * @typedef {object} Band
 * @property {number[]} tint  what they carry of red, green and blue
 * @property {number} channel  the only one that they carry, or −1
 * @property {(sample: number) => object} tuningOf
 */

/** @returns {Band[]} three, in which each sample has its own wavelength, or one where colours do not part */
export function bandsOf(pupil, partsColours) {
  const { path } = pupil;
  if (partsColours) {
    return WAVELENGTHS_NM.map((wavelengths, channel) => ({
      channel,
      tint: [0, 1, 2].map((it) => Number(it === channel)),
      tuningOf: (sample) =>
        path.tunedTo(wavelengths[Math.floor(((0.5 + sample * STRIDE) % 1) * PER_BAND)]),
    }));
  }
  const { tuningOf, partOf } = sharedWay(pupil, GREEN_NM);
  const tint = WAVELENGTHS_NM.map((wavelengths) => sumOf(wavelengths, partOf) / PER_BAND);
  return [{ channel: -1, tint, tuningOf }];
}
