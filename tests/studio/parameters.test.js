import assert from "node:assert/strict";
import { test } from "node:test";

import { trace } from "../../modules/engine/index.js";
import { lensReport } from "../../modules/instruments/index.js";
import { KINDS, varietyOf, withDefaults } from "../../modules/kinds/index.js";
import { LINE_NM } from "../../modules/materials/index.js";
import { parametersOf, PRESETS } from "../../modules/studio/index.js";
import { say } from "../../modules/text/index.js";
import { assertNear } from "../support/optics.js";
import { ALL } from "./support/bench.js";

const parameter = (element, id) => parametersOf(element).find((other) => other.id === id);
const get = (element, id) => parameter(element, id).get(element);

function set(start, values) {
  return Object.entries(values).reduce((element, [id, value]) => {
    const { elements, problem } = parameter(element, id).set(element, value);
    assert.equal(problem, undefined);
    return elements[0];
  }, start);
}

const plain = (kind, props) => withDefaults({ id: kind, kind, props });

const OTHER_VALUES = {
  number: (now, { step, span }) => (now === null ? [span[1]] : [now + step, now - step]),
  toggle: (now) => [!now],
  choice: (now, { choices }) => Object.keys(choices),
  wavelengths: () => [[400, 700]],
  vertices: (now) => [now.slice(1)],
};

const oneEditFrom = (element) =>
  parametersOf(element).flatMap(({ field, ...access }) =>
    OTHER_VALUES[field.type](access.get(element), field).flatMap(
      (value) => access.set(element, value).elements ?? [],
    ),
  );

test("the inspector reaches every field of every kind, each under a label of its own", () => {
  for (const [kind, { fields, modes }] of Object.entries(KINDS)) {
    const starts = Object.values(modes).map(({ sample }) => plain(kind, sample));
    const reached = starts.flatMap(oneEditFrom).flatMap(oneEditFrom);
    const isEdited = (key) => !["derived", "materialData"].includes(fields[key].type);
    for (const name of Object.keys(fields).filter(isEdited)) {
      const values = new Set(reached.map(({ props }) => JSON.stringify(props[name])));
      assert.ok(values.size > 1, `${kind} ${name}`);
    }
    for (const element of reached) {
      const labels = parametersOf(element).map(({ field }) => say(field.label));
      assert.equal(new Set(labels).size, labels.length);
    }
  }
});

test("a lens set by its focal length has it when traced, and keeps its shape", () => {
  const source = { id: "source", kind: "source", x: -50 };
  for (const { name, element } of PRESETS.lens) {
    for (const focalMm of [90, 1500, -120]) {
      const lens = set(element, { focalLength: focalMm });
      const { eflMm } = lensReport([source, lens], LINE_NM.d);
      assert.ok(Math.abs(eflMm - focalMm) < 0.001, `${name}: ${eflMm} for ${focalMm}`);
      const keepsSign = focalMm * get(element, "focalLength") > 0;
      if (keepsSign) assert.deepEqual(varietyOf(lens), varietyOf(element));
    }
  }
});

test("the two textbook lenses are known by their sign, and the six shapes by their faces", () => {
  for (const { name, element } of PRESETS.lens.slice(0, 8))
    assert.equal(say(varietyOf(element)), name);
});

test("a flat plate bends evenly, and a lens keeps its focal length as it turns ideal or real", () => {
  const bent = set(plain("lens", { r1Mm: null, r2Mm: null }), { focalLength: 200 });
  assert.equal(bent.props.r1Mm, -bent.props.r2Mm);
  const ideal = set(bent, { model: "textbook" });
  assert.deepEqual(set(ideal, { model: "real" }), bent);
  const real = set(ideal, { focalLength: 80, model: "real" });
  assert.ok(Math.abs(get(real, "focalLength") - 80) < 1e-9);
});

test("a glass is the same by name, by index and Abbe number, or by A and B", () => {
  const byName = set(plain("prism"), { material: "f2" });
  // Schott's figures for F2.
  const byAbbe = set(plain("prism"), { refractiveIndex: 1.62004, abbeNumber: 36.37 });
  assert.ok(Math.abs(byAbbe.props.glass.A - byName.props.glass.A) < 1e-5);
  assert.ok(Math.abs(byAbbe.props.glass.B - byName.props.glass.B) < 1e-5);
  const { A, B } = byName.props.glass;
  const byTerms = set(plain("prism"), { cauchyA: A, cauchyB: B });
  assert.ok(Math.abs(get(byTerms, "refractiveIndex") - get(byName, "refractiveIndex")) < 1e-5);
});

test("a glass has a name only while it follows that material's published figures", () => {
  const flint = plain("prism", { material: "F2" });
  assert.equal(get(flint, "material"), "f2");
  assert.equal(get(plain("prism"), "material"), null);
  const changed = set(flint, { refractiveIndex: 1.7 });
  assert.equal(changed.props.material, null);
  assert.ok(Math.abs(get(changed, "abbeNumber") - 36.37) < 0.01);
});

test("the hidden pitch of a wide opening does not refuse a second opening", () => {
  assert.equal(set(plain("slit"), { slitWidth: 12, slitCount: 2 }).props.pitchMm, 24);
});

const preset = (id) => ALL.find((other) => other.id === id).element;
const refusal = (element, id, value) => say(parameter(element, id).set(element, value).problem);

test("a number of any preset reads as it was set, or is refused with a reason", () => {
  for (const { name, element } of ALL) {
    for (const { id, field, ...access } of parametersOf(element)) {
      if (field.type !== "number") continue;
      for (const value of [...field.span, Math.ceil((field.span[0] + 3 * field.span[1]) / 4)]) {
        const { elements, problem } = access.set(element, value);
        const holds = problem ? say(problem) : Math.abs(access.get(elements[0]) - value) < 1e-6;
        assert.ok(holds, `${name}: ${id} ${value}`);
      }
    }
  }
});

test("a refractive index taken to 1 and back keeps its dispersion", () => {
  const flint = preset("equilateral");
  const back = set(set(flint, { refractiveIndex: 1 }), {
    refractiveIndex: get(flint, "refractiveIndex"),
  });
  assertNear(get(back, "abbeNumber"), 36.37, 0.01);
});

test("a lens cannot be given an infinite focal length, which would lose its shape", () => {
  for (const lens of ["positive-meniscus", "ideal-lens"].map(preset)) {
    assert.equal(refusal(lens, "focalLength", null), "Focal length must be a number.");
    assert.match(refusal(lens, "lensPower", 0), /^Power must/);
  }
});

test("a lens whose faces meet shows the width that it has, and says why it cannot be wider", () => {
  const strong = set(preset("biconvex"), { focalLength: 25 });
  const { r1Mm, thicknessMm } = strong.props;
  assertNear(get(strong, "width"), 2 * Math.sqrt(r1Mm ** 2 - (r1Mm - thicknessMm / 2) ** 2), 1e-6);
  for (const widthMm of [30, 40]) assert.match(refusal(strong, "width", widthMm), /thicker first/);
});

test("a reason names what was edited, and the limit that holds", () => {
  assert.match(refusal(preset("iris"), "slitWidth", 50), /50\smm.*narrower.*40\smm/);
  assert.equal(refusal(preset("equilateral"), "abbeNumber", 1), "Abbe number must be at least 2.");
  assert.match(refusal(preset("biconcave"), "width", 130), /2 × 60\smm = 120\smm/);
});

test("a mirror's focal length is half its radius, and positive when it is concave", () => {
  for (const focalMm of [150, -40]) {
    const mirror = set(plain("mirror"), { focalLength: focalMm });
    const { segments } = trace([{ id: "source", kind: "source", x: -50, y: 0.01 }, mirror]);
    const { x1, y1, x2, y2 } = segments[1];
    assertNear(x1 - (y1 * (x2 - x1)) / (y2 - y1), -focalMm, 1e-4);
    assert.deepEqual(set(mirror, { focalLength: null }), plain("mirror"));
  }
});

test("a lens's power in dioptres is one over its focal length in metres", () => {
  for (const lens of ["biconvex", "ideal-lens"].map(preset)) {
    assertNear(get(set(lens, { lensPower: -2.5 }), "focalLength"), -400, 1e-6);
    assertNear(get(set(lens, { focalLength: 125 }), "lensPower"), 8, 1e-9);
  }
});

test("a grating set in lines per mm sends its first order to sin θ = Nλ", () => {
  for (const linesPerMm of [80, 600, 1200]) {
    const grating = set(preset("grating"), { linesPerMm });
    const { segments } = trace([{ id: "source", kind: "source", x: -50 }, grating]);
    const sines = segments.map(({ x1, y1, x2, y2 }) => (y2 - y1) / Math.hypot(x2 - x1, y2 - y1));
    assertNear(Math.min(...sines.filter((sine) => sine > 1e-9)), linesPerMm * 550e-6, 1e-9);
    assertNear(grating.props.count * grating.props.pitchMm, 20, 1e-9);
  }
});
