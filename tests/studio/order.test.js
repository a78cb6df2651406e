import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import {
  distance,
  groupBy,
  originOf,
  roundToDecimals,
  sumOf,
  toLocal,
} from "../../modules/basics/index.js";
import { endOf, traceRays } from "../../modules/engine/index.js";
import { measure } from "../../modules/instruments/index.js";
import { hasOpenings, isFilter, isSource, takesReadings } from "../../modules/kinds/index.js";
import { PRESETS } from "../../modules/studio/index.js";
import { ALL, build } from "./support/bench.js";

const readingsOf = (elements) => {
  const { hits } = measure(elements);
  return elements
    .filter(takesReadings)
    .map(({ id }) => hits.find(({ elementId }) => elementId === id).intensity)
    .map((share) => roundToDecimals(share, 9));
};

/** Each ray that lands on the last element. */
function landings(elements) {
  const rays = traceRays(elements);
  return [...rays.element.keys()]
    .filter((i) => rays.element[i] === elements.length - 1)
    .map((i) => {
      const met = [];
      for (let at = i; at >= 0; at = rays.parent[at]) met.unshift(rays.element[at]);
      const [, v] = toLocal(elements.at(-1), endOf(rays, i));
      return {
        v,
        nm: rays.wavelengthNm[i],
        share: rays.share[i],
        order: [...new Set(met)].filter((index) => index >= 0),
      };
    });
}

function assertInLine(elements) {
  elements.slice(1).forEach(({ x, y, angleDeg }, i) => {
    assert.ok(x - elements[i].x >= 30, `${x} is not well behind ${elements[i].x}`);
    assert.deepEqual([y, angleDeg], [elements[0].y, 0]);
  });
}

test("an element lands behind the last one and square to it, whatever light gets through", () => {
  for (const names of [
    ["Laser", "Double slit", "Screen"],
    ["Laser", "Single slit", "Screen"],
    ["White light", "Grating", "Wide screen"],
    ["Beam", "Iris", "Detector"],
    ["Laser", "Red filter", "Detector"],
    ["Laser", "Wall", "Biconvex", "Screen"],
    ["Laser", "Dye cell", "Green filter", "Detector"],
    ["Laser", "Detector", "Detector", "Screen"],
    ["Laser", "Rutile", "Detector", "Detector"],
    ["Laser", ...Array(12).fill("Polarizer"), "Detector"],
    ["Biconvex", "Iris", "Screen"],
  ]) {
    assertInLine(build(names));
  }
});

test("Laser, Double slit, Screen shows fringes λD/s apart", () => {
  const elements = build(["Laser", "Double slit", "Screen"]);
  const [, slits, screen] = elements;
  const fringeMm = (532e-6 * (screen.x - slits.x)) / slits.props.pitchMm;
  const landed = landings(elements);
  const lightAt = (fringes) =>
    sumOf(landed, ({ v, share }) => (Math.abs(v / fringeMm - fringes) < 0.15 ? share : 0));
  for (const bright of [-2, -1, 0, 1]) assert.ok(lightAt(bright) > 4 * lightAt(bright + 0.5));
});

test("Laser, two crossed Polarizers, Detector reads 0%, and a third at 45° lets an eighth by", () => {
  const crossed = ["Polarizer", { axisDeg: 90 }];
  const elements = build(["Laser", "Polarizer", crossed, "Detector"]);
  assertInLine(elements);
  assert.deepEqual(readingsOf(elements), [0]);
  const three = build(["Laser", "Polarizer", ["Polarizer", { axisDeg: 45 }], crossed, "Detector"]);
  assert.ok(Math.abs(readingsOf(three)[0] - 0.125) < 1e-9);
});

test("White light, Equilateral, Screen shows a spectrum, also when the source comes last", () => {
  const [prism, screen, source] = build(["Equilateral", "Screen", "White light"]);
  for (const elements of [
    build(["White light", "Equilateral", "Screen"]),
    [source, prism, screen],
  ]) {
    const byColour = groupBy(landings(elements), ({ nm }) => nm);
    const places = elements[0].props.wavelengthsNm.map(
      (nm) => byColour.get(nm).sort((a, b) => b.share - a.share)[0].v,
    );
    // Violet is refracted furthest toward the base.
    assert.deepEqual(
      places,
      [...places].sort((a, b) => a - b),
    );
    assert.ok(places.at(-1) - places[0] > 3);
  }
});

test("each arm of a beam splitter takes its own elements, the straight one first", () => {
  const elements = build(["Laser", "Beam splitter", "Detector", "Polarizer", "Detector"]);
  assert.equal(elements[2].y, 0);
  assert.deepEqual(
    readingsOf(elements).map((share) => share.toFixed(6)),
    ["0.500000", "0.250000"],
  );
  assert.deepEqual(
    readingsOf(build(["Laser", "Beam splitter", "Detector", "Detector"])),
    [0.5, 0.5],
  );
});

test("of two ways, an element takes the one that the light does", () => {
  assert.ok(readingsOf(build(["Laser", "Dichroic", "Detector"]))[0] > 0.99);
  for (const axisDeg of [0, 90]) {
    const steps = ["Laser", ["Polarizer", { axisDeg }], "Calcite", ["Detector", { lengthMm: 1 }]];
    assert.ok(readingsOf(build(steps))[0] > 0.4);
  }
});

test("after a mirror that sends the light back, a detector does not shade the mirror", () => {
  assert.ok(readingsOf(build(["Laser", "Spherical mirror", "Detector"]))[0] > 0.99);
});

/** The element as it stands, with whatever would stop or spread one middle ray taken out. */
function opened(element) {
  const { props } = element;
  const { lengthMm, dichroic, wavelengthsNm } = props;
  if (isSource(element))
    return { ...element, props: { wavelengthsNm: [wavelengthsNm[wavelengthsNm.length >> 1]] } };
  if (dichroic) return { ...element, kind: "mirror", props: { lengthMm, reflectance: 0.5 } };
  if (isFilter(element) || hasOpenings(element))
    return { ...element, kind: "filter", props: { lengthMm } };
  return {
    ...element,
    props: { ...props, absorptionPerMm: 0, scatterPerMm: 0, roughness: 0, reflectBandNm: null },
  };
}

test("any source, any two other presets and a detector meet the light in the order tapped", () => {
  const oneOf = (presets) => fc.constantFrom(...presets.map(({ name }) => name));
  const part = oneOf(ALL.filter(({ element }) => !isSource(element) && !takesReadings(element)));
  const taps = fc.tuple(oneOf(PRESETS.source), part, part, oneOf(PRESETS.detector));
  const holds = fc.property(taps, (names) => {
    const elements = build(names);
    const central = landings(elements.map(opened)).filter(({ v }) => Math.abs(v) < 0.01);
    assert.ok(central.some(({ order }) => order.join() === "1,2,3"));
    elements.slice(1).forEach((element, i) => {
      assert.ok(distance(originOf(element), originOf(elements[i])) > 22);
    });
  });
  fc.assert(holds, { seed: 15, numRuns: 300 });
});
