import assert from "node:assert/strict";

import { cosDeg } from "../../../modules/basics/index.js";
import { assertNear, degrees, totalShare } from "../../support/optics.js";
import { checkExample, isNear, trend } from "../support/checkExample.js";

/** Which of the options `none`, `half` and `all` a reading bears out. */
const partOf = (share) => ({
  none: isNear(share, 0),
  half: isNear(share, 0.5),
  all: isNear(share, 1),
});

checkExample("crossed-polarizers", ({ bench, figure, says, tries }) => {
  const passed = (row) =>
    bench.reading(`${row}-detector`) / bench.landingOn(`${row}-analyzer`).share;
  figure(passed("slanted"), "0.2500");
  figure(passed("crossed"), "0.0000");
  for (const row of ["parallel", "crossed", "slanted"])
    says({ [row]: bench.shown(`${row}-detector`) });
  tries("both", (lit) => partOf(lit.reading("crossed-detector")));
  tries("remove", (lit) => ({
    after: lit.shown("crossed-detector"),
    ...partOf(lit.reading("crossed-detector")),
  }));
});

checkExample("third-polarizer", ({ bench, figure, says, tries, compares }) => {
  figure(bench.reading("detector"), "0.1250");
  says({ reading: bench.shown("detector") });
  tries("after-last", (lit) => partOf(lit.reading("detector")));
  compares("uneven", (lit) => lit.shown("detector"));
});

checkExample("brewster", ({ bench, figure, says, marks, tries }) => {
  const { incidenceDeg, refractionDeg, Rp } = bench.face(bench.paths("in-plane")[0][0]);
  figure(incidenceDeg, "56.31");
  figure(Rp, "0.000000000");
  assertNear(incidenceDeg + refractionDeg, 90, 0.001);
  assertNear(bench.reading("in-plane-detector"), 0);
  marks(incidenceDeg);
  says({ reflected: bench.shown("out-of-plane-detector"), angle: incidenceDeg });
  tries("turn", (lit) =>
    trend(lit.reading("out-of-plane-detector"), lit.reading("in-plane-detector")),
  );
  tries("diamond", (lit) => ({
    newAngle: degrees(Math.atan(lit.index("smoked-glass", 640))),
    after: lit.shown("in-plane-detector"),
    yes: lit.reading("in-plane-detector") > 0.01,
  }));
});

checkExample("sugar", ({ bench, figure, says, tries }) => {
  const rotationDeg = (wavelengthNm) =>
    bench
      .litBy({ x: -90, y: 120, wavelengthsNm: [wavelengthNm] })
      .beam("probe", { onto: "analyzer" }).polarization.angleDeg;
  const passed = (lit, source, isWanted = () => true) =>
    totalShare(
      lit.segments.filter(
        (it) => it.onto === "screen" && it.source === source && isWanted(it.wavelengthNm),
      ),
    );
  const blueOverOrange = (lit) =>
    passed(lit, "short-lamp", (nm) => nm < 490) / passed(lit, "short-lamp", (nm) => nm > 600);
  figure(rotationDeg(589), "107.1");
  assert.ok(blueOverOrange(bench) < 0.25);
  says({ yellow: rotationDeg(589), blue: rotationDeg(460) });
  tries("water", (lit) => ({ none: isNear(passed(lit, "middle-lamp"), 0) }));
  tries("parallel", (lit) => ({ blue: blueOverOrange(lit) > 10 }));
});

checkExample("quarter-wave-plate", ({ bench, figure, says, tries, compares }) => {
  figure(Math.abs(bench.landingOn("analyzer").polarization.ellipticityDeg), "45.000");
  says({ reading: bench.shown("detector") });
  compares("analyzer", (lit) => lit.reading("detector"));
  tries("aligned", (lit) => partOf(lit.reading("detector")));
});

checkExample("half-wave-plate", ({ bench, figure, says, tries }) => {
  const turnOf = (lit) => lit.landingOn("after-plate").polarization.angleDeg;
  figure(turnOf(bench), "45.000");
  says({ filtered: bench.shown("after-polarizer"), turned: bench.shown("after-plate") });
  tries("polarizer", (lit) => partOf(lit.reading("after-polarizer")));
  tries("plate", (lit) => {
    figure(turnOf(lit), "90.000");
    return partOf(lit.reading("after-plate"));
  });
});

checkExample("fresnel-rhomb", ({ bench, figure, says, tries, compares }) => {
  const [, entered, once, twice] = bench.paths("laser")[0];
  const phaseDeg = ({ s2, s3 }) => degrees(Math.atan(Math.abs(s3 / s2)));
  figure(phaseDeg(once), "45.0");
  figure(phaseDeg(twice), "90.0");
  says({
    incidence: bench.face(entered).incidenceDeg,
    phase: phaseDeg(once),
    reading: bench.shown("detector"),
  });
  compares("analyzer", (lit) => lit.reading("detector"));
  tries("single", (lit) => ({
    after: lit.shown("detector"),
    linear: isNear(lit.landingOn("analyzer").polarization.ellipticityDeg, 0),
  }));
});

checkExample("pile-of-plates", ({ bench, figure, says, tries, compares }) => {
  const polarizedPercent = (lit) => 100 * Math.hypot(...lit.hit("detector").stokes);
  const { Rs } = bench.face(bench.paths("lamp")[0][0]);
  const percentWhenPassing = (s) => (100 * (1 - s)) / (1 + s);
  // Stokes's sum over every path through eight faces that absorb nothing.
  figure(percentWhenPassing((1 - Rs) / (1 + 7 * Rs)), "41");
  says({
    loss: 100 * Rs,
    reading: bench.shown("detector"),
    simple: percentWhenPassing((1 - Rs) ** 8),
    degree: polarizedPercent(bench),
  });
  compares("one", polarizedPercent);
  tries("linear", (lit) => partOf(lit.reading("detector")));
});

checkExample("glare-trap", ({ bench, figure, says, tries }) => {
  figure(bench.reading("plain-detector"), "0.5000");
  figure(bench.reading("trap-detector"), "0.0000");
  says({ plain: bench.shown("plain-detector"), trapped: bench.shown("trap-detector") });
  const [arriving, leaving] = bench.paths("trap-lamp")[0].slice(2);
  assertNear(arriving.s3 * leaving.s3, -1, 1e-6);
  tries("twist", (lit) => ({
    after: lit.shown("trap-detector"),
    some: isNear(lit.reading("trap-detector"), 0.5 * cosDeg(40) ** 2),
  }));
  tries("double", (lit) => ({ all: isNear(lit.reading("trap-detector"), 0.5) }));
});
