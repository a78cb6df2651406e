import assert from "node:assert/strict";
import { test } from "node:test";

import { lensReport } from "../../modules/instruments/index.js";
import { KINDS, varietyOf, withDefaults } from "../../modules/kinds/index.js";
import { LINE_NM } from "../../modules/materials/index.js";
import { parametersOf, PRESETS } from "../../modules/studio/index.js";
import { say } from "../../modules/text/index.js";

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
  for (const [kind, { fields }] of Object.entries(KINDS)) {
    const start = plain(kind);
    const reached = oneEditFrom(start).flatMap(oneEditFrom);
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

test("the six lens shapes are known by their faces", () => {
  for (const { name, element } of PRESETS.lens.slice(0, 6))
    assert.equal(say(varietyOf(element)), name);
});

test("a flat plate bends evenly, and a lens keeps its focal length as it turns ideal or real", () => {
  const bent = set(plain("lens", { r1Mm: null, r2Mm: null }), { focalLength: 200 });
  assert.equal(bent.props.r1Mm, -bent.props.r2Mm);
  const ideal = set(bent, { idealLens: true });
  assert.deepEqual(set(ideal, { idealLens: false }), bent);
  const real = set(ideal, { focalLength: 80, idealLens: false });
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
