import assert from "node:assert/strict";

import { aimedAt } from "../../../app/content/examples/parts.js";
import { spreadOf, sumOf } from "../../../modules/basics/index.js";
import { assertNear } from "../../support/optics.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";
import { threshold } from "../support/threshold.js";

const firstFace = (bench) => bench.face(bench.segments[0]);

checkExample("snells-law", ({ bench, figure, says, tries, compares }) => {
  const refractionOf = (lit) => firstFace(lit).refractionDeg;
  figure(refractionOf(bench), "25.37");
  assertNear(bench.beam("ray").headingDeg, refractionOf(bench) - 90, 0.01);
  says({ incidence: firstFace(bench).incidenceDeg, refraction: refractionOf(bench) });
  tries("double", (lit) => ({
    after: refractionOf(lit),
    ...trend(2 * refractionOf(bench), refractionOf(lit)),
  }));
  compares("water", refractionOf);
});

checkExample("glass-block", ({ bench, figure, says, marks, tries }) => {
  const shiftMm = (lit) => lit.beam("ray", { onto: "screen" }).spot.y;
  const { incidenceDeg, refractionDeg } = firstFace(bench);
  figure(shiftMm(bench), "6.58");
  assertNear(bench.beam("ray").turnDeg, 0);
  marks(shiftMm(bench));
  says({ incidence: incidenceDeg, refraction: refractionDeg, shift: shiftMm(bench) });
  tries("thick", (lit) => ({
    after: shiftMm(lit),
    further: isNear(shiftMm(lit), 2 * shiftMm(bench)),
  }));
  tries("normal", (lit) => ({ straight: isNear(shiftMm(lit), 0) }));
});

checkExample("shallow-pool", ({ bench, figure, says, marks, compares }) => {
  const seenDepthMm = (lit) => -lit.sight().point[1];
  figure(-bench.image().y, "150.0");
  assert.equal(bench.sight().focus, "sharp");
  marks(-bench.element("coin").y, -bench.image().y);
  says({ apparent: seenDepthMm(bench) });
  compares("aside", seenDepthMm);
  compares("dense", seenDepthMm);
});

checkExample("critical-angle", ({ bench, figure, says, tries }) => {
  const RAYS = ["steep", "borderline", "shallow"];
  const atFlatFace = (lit, ray) => lit.face(lit.paths(ray)[0][1]);
  const escapes = (lit, ray) => atFlatFace(lit, ray).refractionDeg !== null;
  const limitOf = (lit) =>
    threshold(
      (slantDeg) => escapes(lit.litBy(aimedAt([0, 0], 90 - slantDeg, 500)), "probe"),
      10,
      80,
    );
  const critical = limitOf(bench);
  figure(critical, "41.81");
  const [red, green, blue] = RAYS.map((ray) => atFlatFace(bench, ray));
  assert.equal(blue.refractionDeg, null);
  says({ critical, red: red.incidenceDeg, redOut: red.refractionDeg, blue: blue.incidenceDeg });
  says({
    green: green.incidenceDeg,
    greenOut: green.refractionDeg,
    reflected: 50 * (green.Rs + green.Rp),
  });
  function outcome(lit) {
    const { length } = RAYS.filter((ray) => escapes(lit, ray));
    return { newCritical: limitOf(lit), red: length === 1, two: length === 2, all: length === 3 };
  }
  tries("higher", outcome);
  tries("lower", outcome);
});

checkExample("optical-fibre", ({ bench, figure, says, tries }) => {
  const RAYS = ["guided", "gentle", "too-steep"];
  const atWall = (lit, ray) => lit.face(lit.paths(ray)[0][1]);
  const isGuided = (lit, ray) => atWall(lit, ray).refractionDeg === null;
  const enteringAt = (angleDeg) => bench.litBy(aimedAt([0, 0], angleDeg, 10));
  const cone = threshold((angleDeg) => isGuided(enteringAt(angleDeg), "probe"), 5, 60);
  figure(cone, "14.13");
  assert.deepEqual(
    RAYS.map((ray) => bench.beam(ray).segments[0].onto),
    ["detector", "detector", "lower-jacket"],
  );
  const critical = atWall(enteringAt(cone), "probe").incidenceDeg;
  says({
    cone,
    critical,
    each: (100 * bench.power.emitted) / RAYS.length,
    reading: bench.shown("detector"),
  });
  tries("lower", (lit) => ({
    newCone: threshold(
      (angleDeg) => isGuided(lit.litBy(aimedAt([0, 0], angleDeg, 10)), "probe"),
      5,
      60,
    ),
    all: RAYS.every((ray) => isGuided(lit, ray)),
  }));
  tries("higher", (lit) => ({ none: !RAYS.some((ray) => isGuided(lit, ray)) }));
});

checkExample("graded-fibre", ({ bench, figure, says, compares }) => {
  /** How much the optical paths of a fibre's rays differ, as a percentage. */
  function delayOf(lit, fibre) {
    const { y, props } = lit.element(fibre);
    const indexOn = ({ y1, y2 }) =>
      props.glass.A - props.indexFallPerMm2 * ((y1 + y2) / 2 - y) ** 2;
    const lengths = lit
      .paths(`${fibre}-lamp`)
      .map((path) => sumOf(path, (it) => indexOn(it) * it.lengthMm));
    return (100 * spreadOf(lengths)) / Math.min(...lengths);
  }
  // 1/cos 20° − 1
  figure(delayOf(bench, "uniform"), "6.418");
  says({ uniform: delayOf(bench, "uniform"), graded: delayOf(bench, "graded") });
  compares(
    "stronger",
    (lit) =>
      lit
        .paths("graded-lamp")
        .at(-1)
        .find(({ y2 }) => y2 < 0).x2,
  );
  compares("narrow", (lit) => delayOf(lit, "uniform"));
});

checkExample("mirage", ({ bench, figure, tries }) => {
  const reachesRoad = (path) => path.at(-1).onto === "road";
  const middle = bench.paths("sky")[2];
  // It turns where n = 1.25 cos 24°, which is 0.795 mm above the middle of the hot air.
  figure(Math.min(...middle.map(({ y2 }) => y2)), "8.8");
  assert.ok(!bench.paths("sky").some(reachesRoad));
  assert.ok(bench.sight().direction[1] > 0 && bench.sight().focus === "sharp");
  tries("cool", (lit) => ({ road: lit.paths("sky").every(reachesRoad) }));
  tries("down", (lit) => ({ no: lit.paths("sky").every(reachesRoad) }));
});

checkExample("wavefronts", ({ bench, figure, says, tries }) => {
  const waveIn = (lit, medium) => lit.wave(lit.segments.find(({ inside }) => inside === medium));
  const { incidenceDeg, refractionDeg } = firstFace(bench);
  figure(waveIn(bench, "glass").wavelengthNm, "426.67");
  says({
    glass: waveIn(bench, "glass").wavelengthNm,
    incidence: incidenceDeg,
    refraction: refractionDeg,
  });
  tries("normal", (lit) => ({
    wavelength: isNear(firstFace(lit).refractionDeg, 0) && waveIn(lit, "glass").wavelengthNm < 640,
  }));
  tries("dense", (lit) => ({
    shorter: waveIn(lit, "glass").wavelengthNm,
    ...trend(waveIn(bench).frequencyHz, waveIn(lit, "glass").frequencyHz),
  }));
});
