import assert from "node:assert/strict";

import { aimedAt } from "../../../app/content/examples/parts.js";
import { assertNear } from "../../support/optics.js";
import { beamOf } from "../support/beam.js";
import { checkExample } from "../support/checkExample.js";
import { threshold } from "../support/threshold.js";

checkExample("pinhole-camera", ({ bench, figure, says, tries }) => {
  const spotOf = (lit, lamp) => lit.beam(lamp, { onto: "screen" }).spot;
  const { x, y } = bench.element("yellow");
  const spot = spotOf(bench, "yellow");
  figure(spot.y, "−10.00");
  assert.equal(bench.landingOn("screen").segments.length, 5);
  says`is ${y} mm off the axis and ${-x} mm from the hole. The screen is ${spot.x} mm behind`;
  says`falls at ${spot.y} mm`;

  const longer = tries("an **X** of 100 mm", { screen: { X: 100 } });
  assertNear(spotOf(longer, "yellow").y, 2 * spot.y);

  const wide = tries("**Slit width** to 30 mm", { pinhole: { "Slit width": 30 } });
  says`About ${wide.reading("screen") / bench.reading("screen")} times as much light`;
  assert.ok(spotOf(wide, "yellow").sizeMm > 2 * Math.abs(spot.y));
});

checkExample("two-mirrors", ({ bench, figure, says, tries }) => {
  /** A reflected ray seems to come from as far straight behind it as it has really travelled. */
  function imagesOf(lit) {
    const travelled = (segment) => (segment ? segment.lengthMm + travelled(segment.parent) : 0);
    const points = lit.segments
      .filter(({ parent }) => parent)
      .map((ray) => aimedAt([ray.x1, ray.y1], ray.headingDeg, travelled(ray.parent)));
    const firstAt = ({ x, y }) =>
      points.find((other) => Math.hypot(other.x - x, other.y - y) < 0.1);
    return [...new Set(points.map(firstAt))];
  }
  figure(imagesOf(bench).length, "5");
  const [right, left] = ["right-mirror", "left-mirror"].map(bench.element);
  says`meet at ${180 - (right.angleDeg - left.angleDeg)}°`;
  says`and ${imagesOf(bench).length} images`;
  says`after ${Math.max(...bench.paths("candle").map((path) => path.length - 1))} none`;

  const moved = tries("an **X** of 15 mm", { candle: { X: 15 } });
  assert.equal(imagesOf(moved).length, 5);
  imagesOf(moved).forEach(({ x, y }) => assertNear(Math.hypot(x, y), Math.hypot(15, 50), 0.01));

  const square = tries(
    "Mirror 1 an **X** of 43.3 mm, a **Y** of 25 mm and an **Angle** of −60°",
    { "right-mirror": { X: 43.3, Y: 25, Angle: -60 } },
    moved,
  );
  says`leave ${imagesOf(square).length} images`;
});

checkExample("concave-mirror", ({ bench, figure, says, tries }) => {
  const tip = bench.element("tip");
  const focusOf = (light) => bench.litBy({ x: tip.x, rayCount: 2, ...light }).beam("probe").focus;
  const image = focusOf({ y: 0.1, spreadDeg: 0.1 });
  figure(-image.x, "150.00");
  assertNear(image.y, -0.05, 1e-4);
  says`a radius of ${-bench.element("mirror").props.curvatureMm} mm`;
  says`therefore ${-focusOf({ beamWidthMm: 1 }).x} mm`;
  says`is ${-tip.x} mm away, so rays near the axis meet at ${-image.x} mm`;
  says`1/u + 1/v = 1/f`;
  says`m = v/u, is ${image.x / tip.x}`;
  assertNear(bench.beam("tip").focus.x - image.x, 3, 3);

  const { focus } = tries("an **X** of −200 mm", { tip: { X: -200 } }).beam("tip");
  assertNear(focus.x, -200, 20);
  assertNear(focus.y / tip.y, -1, 0.1);
  assertNear(focusOf({ x: -200, y: 0.1, spreadDeg: 0.1 }).y, -0.1, 1e-4);

  const virtual = tries("an **X** of −50 mm", { tip: { X: -50 } }).beam("tip").focus;
  assert.ok(virtual.x > 0);
  says`and ${virtual.y / tip.y} times the size`;
});

checkExample("glass-block", ({ bench, figure, says, tries, marks }) => {
  const stepMm = (lit) => lit.beam("laser", { onto: "screen" }).spot.y;
  const { incidenceDeg, refractionDeg } = bench.face(bench.segments[0]);
  figure(stepMm(bench), "6.58");
  assertNear(bench.beam("laser").turnDeg, 0);
  marks(stepMm(bench));
  says`the block at ${incidenceDeg}°`;
  says`the glass at ${refractionDeg}°`;
  says`After ${bench.element("block").props.thicknessMm} mm of glass it is running ${stepMm(bench)} mm`;

  const thick = tries("**Thickness** to 40 mm", { block: { Thickness: 40 } });
  says`with it, to ${stepMm(thick)} mm`;

  const dense = tries("**Refractive index** up to 3", { block: { "Refractive index": 3 } });
  says`only ${stepMm(dense)} mm`;
});

checkExample("shallow-pool", ({ bench, figure, says, tries, marks }) => {
  const seenDepthMm = (lit) => -lit.beam("coin").focus.y;
  const fromAbove = seenDepthMm(bench.with({ coin: { spreadDeg: 0.1 } }));
  const depthMm = -bench.element("coin").y;
  figure(fromAbove, "75.0");
  marks(depthMm, fromAbove);
  says`under ${depthMm} mm of water`;
  says`only ${fromAbove} mm down`;
  says`index of water, ${bench.index("pool")}`;

  const aslant = tries("**Angle** to 55° and its **Spread** to 4°", {
    coin: { Angle: 55, Spread: 4 },
  });
  says`a mere ${seenDepthMm(aslant)} mm deep`;

  assertNear(
    seenDepthMm(tries("a **Refractive index** of 2", { pool: { "Refractive index": 2 } })),
    depthMm / 2,
    4,
  );
});

checkExample("critical-angle", ({ bench, figure, says, tries }) => {
  const atFlatFace = (lit, ray) => lit.face(lit.paths(ray)[0][1]);
  const escapes = (lit, ray) => atFlatFace(lit, ray).refractionDeg !== null;
  const limitOf = (lit) =>
    threshold(
      (slantDeg) => escapes(lit.litBy(aimedAt([0, 0], 90 - slantDeg, 500)), "probe"),
      10,
      80,
    );
  figure(limitOf(bench), "41.81");
  const [red, green, blue] = ["steep", "borderline", "shallow"].map((ray) =>
    atFlatFace(bench, ray),
  );
  says`Red arrives at ${red.incidenceDeg}° from square. It leaves at ${red.refractionDeg}°`;
  says`Green arrives at ${green.incidenceDeg}°`;
  says`away at ${green.refractionDeg}°, and ${50 * (green.Rs + green.Rp)}% of it`;
  says`Blue arrives at ${blue.incidenceDeg}°`;
  assert.equal(blue.refractionDeg, null);
  says`the inside one is ${limitOf(bench)}°`;

  const denser = tries("**Refractive index** up to 1.53", {
    "half-disc": { "Refractive index": 1.53 },
  });
  assert.ok(!escapes(denser, "borderline"));

  const thinner = tries("**Refractive index** to 1.1", {
    "half-disc": { "Refractive index": 1.1 },
  });
  says`out to ${limitOf(thinner)}°`;
  assert.ok(escapes(thinner, "shallow"));
});

checkExample("optical-fibre", ({ bench, figure, says, tries }) => {
  const isGuided = (lit, ray) => lit.face(lit.paths(ray)[0][1]).refractionDeg === null;
  const coneDeg = (lit) =>
    threshold((angleDeg) => isGuided(lit.litBy(aimedAt([0, 0], angleDeg, 10)), "probe"), 5, 60);
  figure(coneDeg(bench), "14.13");
  says`*core* of index ${bench.index("core")}`;
  says`*cladding* of index ${bench.index("cladding")}`;
  says`up to ${coneDeg(bench)}°`;
  const endings = ["guided", "gentle", "too-steep"].map((ray) => bench.beam(ray).segments[0].onto);
  assert.deepEqual(endings, ["detector", "detector", "lower-jacket"]);
  says`each source as ${100}%, and reads ${bench.percent("detector")}%`;
  const leg = bench.paths("guided")[0][2];
  says`is ${100 * (leg.lengthMm / (leg.x2 - leg.x1) - 1)}% longer`;

  const stepped = tries("**Refractive index** of Medium 2 to 1.4", {
    cladding: { "Refractive index": 1.4 },
  });
  says`opens to ${coneDeg(stepped)}°`;
  assert.ok(isGuided(stepped, "too-steep"));

  const matched = tries("that **Refractive index** to 1.5", {
    cladding: { "Refractive index": 1.5 },
  });
  assertNear(beamOf(matched.paths("guided")[0].filter(({ inside }) => inside)).spreadDeg, 0);
});
