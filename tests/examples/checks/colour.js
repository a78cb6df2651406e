import assert from "node:assert/strict";

import { detector } from "../../../app/content/examples/parts.js";
import { BEGAN } from "../../../modules/engine/index.js";
import { measure } from "../../../modules/instruments/index.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";

/** The primary colours that land on a small detector at a place. */
function primariesAt(bench, place) {
  const [{ spectrum }] = measure([
    detector("probe", { ...place, lengthMm: 2 }),
    ...bench.elements,
  ]).hits;
  const has = (nm) => spectrum.some((line) => line.wavelengthNm === nm && line.intensity > 1e-6);
  return [has(635) && "red", has(532) && "green", has(460) && "blue"].filter(Boolean).join();
}

checkExample("colour-mixing", ({ bench, figure, tries }) => {
  figure(bench.reading("red-screen"), "1.0000");
  assert.equal(primariesAt(bench, {}), "red,green,blue");
  tries("no-blue", (lit) => ({ yellow: primariesAt(lit, {}) === "red,green" }));
  tries("no-green", (lit) => ({ magenta: primariesAt(lit, {}) === "red,blue" }));
});

checkExample("colour-filters", ({ bench, figure, tries }) => {
  // Two thirds of the light pass one filter, and a third passes the 30 mm where they overlap.
  figure(bench.reading("screen"), "0.553");
  assert.deepEqual(
    [30, 0, -30].map((y) => primariesAt(bench, { x: 80, y })),
    ["red,green", "green", "green,blue"],
  );
  tries("blue", (lit) => ({ none: primariesAt(lit, { x: 80 }) === "" }));
  tries("magenta", (lit) => ({ red: primariesAt(lit, { x: 80 }) === "red" }));
});

checkExample("tinted-liquid", ({ bench, figure, says, tries }) => {
  figure(bench.reading("middle"), "0.135");
  for (const id of ["near", "middle", "far", "red"]) says({ [id]: bench.shown(id) });
  tries("strong", (lit) => ({
    half: bench.percent("near") / 2,
    squared: isNear(lit.reading("near"), bench.reading("middle")),
  }));
  tries("bright", (lit) => ({
    after: lit.shown("near"),
    ...trend(bench.reading("near"), lit.reading("near") / 2),
  }));
});

checkExample("sunset", ({ bench, figure, says, tries }) => {
  const isScattered = (segment) =>
    Boolean(segment) && (segment.began === BEGAN.SCATTERED || isScattered(segment.parent));
  /** How much of one colour crosses the air unscattered, as a percentage. */
  function left(lit, nm) {
    const direct = lit.segments.find(
      (it) => it.wavelengthNm === nm && it.inside && !isScattered(it),
    );
    return (100 * direct.endShare) / direct.share;
  }
  const [blue, red] = [440, 630].map((nm) => left(bench, nm));
  const ratio = Math.log(blue / 100) / Math.log(red / 100);
  figure(ratio, "4.203");
  says({ ratio, blue, red });
  tries("noon", (lit) => ({ after: left(lit, 440), white: left(lit, 440) > 0.7 * left(lit, 630) }));
  tries("moon", (lit) => ({ black: !lit.segments.some(isScattered) }));
});
