// White light is traced as a few wavelengths, which a prism or a grating lands as separate spots. An
// eye would see the colours between them too.
import { groupBy, nearest } from "../../basics/index.js";
import { isSource } from "../../kinds/index.js";
import { continuousBandOf } from "../../materials/index.js";

const FAINTEST_PART = 1e-3;
/** More than these are fringes, and not the orders of a spectrum. */
const MOST_SPOTS = 24;
/** In a spectrum, the step to the next colour is within this factor of the step before or after it. */
const UNEVENNESS = 3;
const LAYERS_PER_PAUSE = 100;

/** Each run of lit cells, as `{from, to, middle}`. */
function spotsOf(powers) {
  const least = FAINTEST_PART * Math.max(...powers);
  const spots = [];
  powers.forEach((power, cell) => {
    if (power <= least) return;
    if (spots.at(-1)?.to === cell) spots.at(-1).to++;
    else spots.push({ from: cell, to: cell + 1 });
  });
  if (spots.length > MOST_SPOTS) return [];
  return spots.map(({ from, to }) => ({ from, to, middle: (from + to) / 2 }));
}

const nearestTo = ({ middle }, spots) =>
  nearest(spots, (it) => Math.abs(it.middle - middle), Infinity);

/** Gives a spot the `next` of the following wavelength, and that its `last`, if each is the other's nearest. */
function link(spots, following) {
  for (const spot of spots) {
    const next = nearestTo(spot, following);
    if (next && nearestTo(next, spots) === spot) [spot.next, next.last] = [next, spot];
  }
}

const stepFrom = (spot) => (spot?.next ? spot.next.middle - spot.middle : NaN);

/** A step unlike its neighbours leads to light that came another way, as behind a dichroic mirror. */
const isInSpectrum = (spot) =>
  [spot?.last, spot?.next]
    .map((other) => stepFrom(other) / stepFrom(spot))
    .some((ratio) => ratio >= 1 / UNEVENNESS && ratio <= UNEVENNESS);

/** A layer's powers, with each spot that stands apart faded out toward its neighbours in the spectrum. */
function spread(powers, spots) {
  const result = powers.slice();
  for (const spot of spots) {
    const steps = [];
    if (isInSpectrum(spot)) steps.push(stepFrom(spot));
    if (isInSpectrum(spot.last)) steps.push(-stepFrom(spot.last));
    if (steps.every((step) => Math.abs(step) <= spot.to - spot.from)) continue;
    const cells = powers.slice(spot.from, spot.to);
    cells.forEach((power, i) => (result[spot.from + i] -= power));
    for (const step of steps) {
      const count = Math.ceil(Math.abs(step));
      for (let shift = 0; shift < count; shift++) {
        // Each side has half of the light. Both cover the spot's own place.
        const part = (shift === 0 ? 0.5 : 1 - shift / count) / count;
        const start = spot.from + Math.sign(step) * shift;
        cells.forEach((power, i) => (result[start + i] += part * power));
      }
    }
  }
  return result;
}

function filled(layers, wavelengthsNm) {
  const lines = [...wavelengthsNm].sort((a, b) => a - b);
  const spots = lines.map((nm) =>
    spotsOf(layers.find((it) => it.wavelengthNm === nm)?.powers ?? []),
  );
  spots.slice(1).forEach((following, i) => link(spots[i], following));
  return layers.map((layer) => ({
    ...layer,
    powers: spread(layer.powers, spots[lines.indexOf(layer.wavelengthNm)] ?? []),
  }));
}

/** A Pattern of these elements as it would look, with no dark gaps in the spectra of white light. */
export function* withWholeSpectra(pattern, elements) {
  const whites = elements.filter((it) => isSource(it) && continuousBandOf(it.props.wavelengthsNm));
  if (whites.length === 0) return pattern;
  const [powers, layers] = [new Float64Array(pattern.powers.length), []];
  for (const [sourceId, own] of groupBy(pattern.layers, (layer) => layer.sourceId)) {
    const white = whites.find(({ id }) => id === sourceId);
    for (const layer of white ? filled(own, white.props.wavelengthsNm) : own) {
      layer.powers.forEach((power, cell) => (powers[cell] += power));
      layers.push(layer);
    }
    if (layers.length % LAYERS_PER_PAUSE < own.length) yield;
  }
  return { ...pattern, powers, layers };
}
