// Fringes, spectra and glows are not made by single rays. They come from the board's own readings,
// and are drawn as a band, with the screen's v running to the right.
import { clamp } from "../../basics/index.js";
import { patternColours } from "../../drawing/index.js";
import { profileInSlices } from "../../instruments/index.js";
import { isDiffractor } from "../../kinds/index.js";
import { continuousBandOf } from "../../materials/index.js";
import { widened } from "../beams.js";

const BAND = { halfHeight: 0.3, fade: 0.14 };
/** A held close-up moves with the light once that is this far from its middle. */
const DRIFT = 0.25;
const GAMMA = 0.5;
const WHITE = { draft: 16, final: 72 };
/** A grating's white order would leave its spectra dim, so this part of a spectrum may be too bright. */
const BURNT_OUT = 0.04;

/** The board's white is a few wavelengths, and would show as lines. */
function withTrueWhite(element, count, hasSlits) {
  const { wavelengthsNm } = element.props;
  if (!wavelengthsNm || !continuousBandOf(wavelengthsNm)) return element;
  const [from, to] = [Math.min(...wavelengthsNm), Math.max(...wavelengthsNm)];
  const fine = Array.from({ length: count }, (_, i) => from + ((to - from) * i) / (count - 1));
  const white = { ...element, props: { ...element.props, wavelengthsNm: fine } };
  return hasSlits ? white : widened(white);
}

function bandOf(colours, size, gain) {
  const data = new Uint8ClampedArray(4 * size * size).fill(255);
  for (let row = 0, at = 0; row < size; row++) {
    const inside = clamp((BAND.halfHeight - Math.abs((row + 0.5) / size - 0.5)) / BAND.fade, 0, 1);
    const fade = inside * inside * (3 - 2 * inside);
    for (let column = 0; column < size; column++, at++) {
      const { hue, level } = colours[Math.floor(((column + 0.5) / size) * colours.length)];
      for (let channel = 0; channel < 3; channel++)
        data[at++] = hue[channel] * Math.min(1, gain * level) * fade;
    }
  }
  return { width: size, height: size, data };
}

const around = (middleMm, widthMm) => [middleMm - widthMm / 2, middleMm + widthMm / 2];

/** Null where the target is dark. */
export function* patternPicture(stage, target, { size, isDraft, loupe, held }) {
  const colours = isDraft ? WHITE.draft : WHITE.final;
  const hasSlits = stage.elements.some(isDiffractor);
  const elements = stage.elements.map((element) => withTrueWhite(element, colours, hasSlits));
  const read = (rangeMm) => profileInSlices({ elements, elementId: target.id, rangeMm, isDraft });
  const { x = 0.5, width = 1 } = loupe ?? {};
  let profile = yield* read(
    held && around(held.middleMm + (x - 0.5) * held.widthMm, width * held.widthMm),
  );
  if (!profile) return null;
  const { centroidMm, spectrum } = profile.hit;
  if (held && !loupe && Math.abs(centroidMm - held.middleMm) > DRIFT * held.widthMm) {
    profile = yield* read(around(centroidMm, held.widthMm));
  }

  const { pattern, fringes } = profile;
  const widthMm = pattern.toMm - pattern.fromMm;
  const isSpectrum = spectrum.length > 2;
  const sorted = pattern.powers.slice().sort().reverse();
  const bright = sorted[isSpectrum ? Math.floor(BURNT_OUT * sorted.length) : 0];
  const brightest = ((bright > sorted[0] / 1000 ? bright : sorted[0]) * sorted.length) / widthMm;
  const hold = { white: held?.white ?? brightest, middleMm: pattern.fromMm + widthMm / 2, widthMm };
  const plain = { id: isSpectrum ? "spectrum" : "light" };
  return {
    pixels: bandOf(patternColours(pattern, size), size, (brightest / hold.white) ** GAMMA),
    hold,
    finding: fringes ? { id: "fringes", distanceMm: fringes.spacingMm } : plain,
    stops: Math.log2(brightest / hold.white),
    widthMm,
  };
}
