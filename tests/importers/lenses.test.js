import assert from "node:assert/strict";
import { test } from "node:test";

import { trace } from "../../modules/engine/index.js";
import { findGlass, substanceOf } from "../../modules/glasses/index.js";
import { exportZemax, importFile } from "../../modules/importers/index.js";
import { imagesOf, lensReport } from "../../modules/instruments/index.js";
import { isIris, isLens, isMirror, isScreen, isSource } from "../../modules/kinds/index.js";
import { assertNear } from "../support/optics.js";
import {
  elementsIn,
  fold,
  INDEX_1_5,
  open,
  OPTICAL_BENCH,
  singlet,
  TRIPLET,
  zemax,
} from "./support/lenses.js";

const refuses = (text, message) => assert.rejects(open(text), { name: "SchemeError", message });

// A paraboloid of f = 100, and a hyperboloid 70 before it that triples the focal length.
const CASSEGRAIN = zemax(
  [
    [-200, -70, "STOP", "GLAS MIRROR", "CONI -1"],
    [-90, 90, "GLAS MIRROR", "CONI -4"],
  ],
  { header: ["ENPD 40"] },
);
const FOLDED = zemax([[50, 3, "STOP", INDEX_1_5], [0, 38], ...fold(-60)]);

test("a Zemax file opens lit and focused, with its focal length and f-number", async () => {
  const { scheme, notes } = await open(TRIPLET);
  const { eflMm, fNumber } = lensReport(scheme.elements);
  assertNear(eflMm, 50, 0.005);
  assert.ok(fNumber <= 5);
  const sources = scheme.elements.filter(isSource);
  assert.deepEqual(
    sources.map(({ angleDeg }) => angleDeg),
    [0, 14, 20],
  );
  assert.equal(sources[0].props.beamWidthMm, 10);
  assertNear(trace(scheme.elements).hits[0].intensity, 3, 0.01);
  assertNear(scheme.elements.find(isScreen).x, 60.17675, 1e-9);
  assert.deepEqual(notes, ["The glass SK16 was replaced by its successor, N-SK16."]);
});

test("UTF-16, Windows line endings and decimal commas change nothing", async () => {
  const saved = `\uFEFF${TRIPLET.replace(/(\d)\.(\d)/g, "$1,$2").replaceAll("\n", "\r\n")}`;
  const { scheme } = await importFile(Buffer.from(saved, "utf16le"), "A.ZMX");
  assert.equal(scheme.name, "Triplet 20°");
  assert.deepEqual(scheme.elements, await elementsIn(TRIPLET));
});

test("inches become millimetres, in asphere terms too", async () => {
  const surfaces = singlet(INDEX_1_5, "TYPE EVENASPH", "PARM 2 1e-6");
  const elements = await elementsIn(zemax(surfaces, { header: ["UNIT IN"] }));
  assertNear(lensReport(elements).eflMm, 2540, 1e-6);
  assertNear(elements.find(isLens).props.asphere1[1] * 25.4 ** 3, 1e-6, 1e-15);
});

test("a near object is imaged onto the screen", async () => {
  const ideal = [[0, 200, "STOP", "TYPE PARAXIAL", "PARM 1 100"]];
  const header = ["OBNA 0.05", "FTYP 1 0 2 1", "YFLN 0 5"];
  const elements = await elementsIn(zemax(ideal, { objectMm: 200, header }));
  assertNear(elements[0].props.spreadDeg, (2 * Math.asin(0.05) * 180) / Math.PI, 1e-6);
  const { x, y } = imagesOf(elements).at(-1);
  assertNear(Math.hypot(x - 200, y + 5), 0, 1e-6);
});

test("mirrors and folds are laid out in the plane", async () => {
  const { x, y } = (await elementsIn(FOLDED)).find(isScreen);
  assert.deepEqual([x, y], [41, 60]);
  const { scheme, notes } = await open(CASSEGRAIN);
  assertNear(Math.abs(lensReport(scheme.elements).eflMm), 300, 1e-6);
  assert.ok(scheme.elements.find(isMirror).props.holeMm > (40 * 20) / 300);
  assert.match(notes[0], /surface 1 was given a hole/);
});

test("the first configuration opens, whichever the file was saved in", async () => {
  const footer = ["MNUM 2 2", "CRVT 1 1 0.02", "CRVT 1 2 0.04", "THIC 2 1 98", "THIC 2 2 48"];
  const { scheme, notes } = await open(zemax([[25, 3, INDEX_1_5], [0, 48]], { footer })); // prettier-ignore
  assertNear(lensReport(scheme.elements).eflMm, 100, 1e-6);
  assert.deepEqual(notes, ["The file has 2 configurations. This is the first."]);
});

test("a screen that is far out of focus is moved, and says so", async () => {
  const { scheme, notes } = await open(zemax([[50, 3, INDEX_1_5], [0, 0]])); // prettier-ignore
  assertNear(scheme.elements.find(isScreen).x, 101, 1e-9);
  assert.match(notes[0], /98 mm from the focus/);
});

test("an unknown glass is put to the user, unless the file gives its figures", async () => {
  const file = zemax(singlet("GLAS MOONROCK 0 0 1.5 40"));
  await assert.rejects(open(file), { question: { id: "glasses", name: "MOONROCK" } });
  const glasses = new Map([["MOONROCK", substanceOf(findGlass("S-BSL7").glass)]]);
  assert.equal((await elementsIn(file, { glasses })).find(isLens).props.material, "S-BSL7");
  const { notes } = await open(zemax(singlet("GLAS MOONROCK 0 0 1.5 61")));
  assert.match(notes[0], /MOONROCK.*\(1\.5\).*\(61\)/);
});

test("a lens with a radius under 1 mm opens only enlarged", async () => {
  const file = zemax([[0.5, 0.03, INDEX_1_5], [0, 0.98]], { header: ["ENPD 0.1"] }); // prettier-ignore
  await refuses(file, /radius of 0\.5 mm/);
  assertNear(lensReport(await elementsIn(file, { enlarge: true })).eflMm, 10, 1e-6);
});

test("what would change the optics is refused with its cause", async () => {
  await refuses(zemax(singlet(INDEX_1_5, "TYPE FZERNSAG")), /Surface 1 is of the type FZERNSAG/);
  await refuses(zemax([...fold(-9), [0, -9, "TYPE COORDBRK", "PARM 4 5"]]), /more than one plane/);
  await refuses(zemax(singlet(), { header: ["MODE NSC"] }), /non-sequential/);
  await refuses(zemax(singlet(), { header: ["UNIT FT"] }), /unknown unit “FT”/);
  await refuses(zemax(singlet(), { header: ["WAVM 1 10.6 1"] }), /10,600 nm/);
  await refuses(zemax(singlet(INDEX_1_5, "CONI x")), /Line 16 .* “x”/);
  await refuses(zemax(Array(400).fill([0, 1])), /more than 300 surfaces/);
  await refuses(zemax(singlet(INDEX_1_5, "OBSC 0 20")), /No light gets through/);
  await refuses(`${OPTICAL_BENCH}[constants]\nAsphericalOddCount\t1`, /odd powers/);
  await refuses(OPTICAL_BENCH.replace("Bf\t91", "Bf\tundefined"), /Line 8 .* “undefined”/);
});

test("an Optical Bench file opens with its stop, aspheres and face widths", async () => {
  const { scheme, notes } = await open(OPTICAL_BENCH);
  const [first, second] = scheme.elements.filter(isLens);
  assertNear(lensReport(scheme.elements).eflMm, 100, 1e-5);
  assert.deepEqual([first.props.conic1, first.props.asphere1], [-0.5, [0, 1e-7, -2e-11]]);
  assert.deepEqual([second.props.widthMm, second.props.width2Mm], [20, 18]);
  assert.equal(scheme.elements.find(isIris).props.widthMm, 9.2);
  assertNear(trace(scheme.elements).hits[0].intensity, 3, 1e-9);
  assert.deepEqual([scheme.name, notes.length], ["Pair", 1]);
});

test("an Optical Bench file's object distance and aperture are read or refused, never skipped", async () => {
  const changed = (from, to) => open(OPTICAL_BENCH.replace(from, to));
  await assert.rejects(changed("d0\tInfinity", "d0\t1 100"), /Line 7 .* “1 100”/);
  await assert.rejects(changed("F-Number\t10", "F-Number\tf/10"), /Line 6 .* “f\/10”/);
  await assert.rejects(changed(/\t/g, ";"), /Line 10 .* needs a tab/);
  const { notes } = await changed("Angle of View\t10", "Angle of View\tundefined");
  assert.match(notes.join(), /only the axis is lit/);
  const fenced = await elementsIn(["```", OPTICAL_BENCH, "```"].join("\n"));
  assert.deepEqual(fenced, await elementsIn(OPTICAL_BENCH));
});

test("an exported lens comes back the same", async () => {
  const outline = (elements) =>
    elements.map(({ kind, x, y, angleDeg, props }) =>
      isSource({ kind })
        ? angleDeg
        : [kind, ...[x, y].map((mm) => mm.toFixed(6)), props.material, props.asphere1],
    );
  for (const file of [TRIPLET, OPTICAL_BENCH, CASSEGRAIN, FOLDED]) {
    const { scheme } = await open(file);
    const again = await elementsIn(await exportZemax({ ...scheme, name: "Two\nSURF 0" }));
    assert.deepEqual(outline(again), outline(scheme.elements));
    assertNear(lensReport(again).eflMm, lensReport(scheme.elements).eflMm, 1e-6);
  }
  assert.equal(await exportZemax({ name: "Empty", elements: [] }), null);
});

test("an image on a cover glass keeps the focal length in air", async () => {
  const covered = [[50, 3, INDEX_1_5], [0, 96], [0, 3, INDEX_1_5], [0, 0]]; // prettier-ignore
  assertNear(lensReport(await elementsIn(zemax(covered))).eflMm, 100, 1e-6);
});

test("light that meets the back of the screen on its way does not count as arriving", async () => {
  // The mirror's centre is at the focus of the lens, so it would send the light back there.
  const lens = [0, 200, "STOP", "TYPE PARAXIAL", "PARM 1 100"];
  await refuses(zemax([lens, [-100, -100, "GLAS MIRROR"]]), /No light gets through/);
});

test("a model glass is named as approximate outside visible light", async () => {
  const notesAt = async (microns, glass) =>
    (await open(zemax(singlet(glass), { header: [`WAVM 1 ${microns} 1`] }))).notes.join();
  assert.match(await notesAt(1.55, "GLAS ___BLANK 1 0 1.5 60"), /approximate at 1,550 nm/);
  assert.equal(await notesAt(0.55, "GLAS ___BLANK 1 0 1.5 60"), "");
  assert.equal(await notesAt(1.55, "GLAS N-BK7"), "");
  assert.equal(await notesAt(1.55, INDEX_1_5), "");
});
