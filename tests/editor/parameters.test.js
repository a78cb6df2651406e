import assert from "node:assert/strict";
import { test } from "node:test";

import { lensReport } from "../../modules/instruments/index.js";
import { LINE_NM } from "../../modules/materials/index.js";
import { KINDS, withDefaults } from "../../modules/scheme/index.js";
import { parametersOf, PRESETS, varietyOf } from "../../modules/studio/index.js";

const parameter = (element, label) =>
  parametersOf(element).find(({ field }) => field.label === label);
const get = (element, label) => parameter(element, label).get(element);

function set(start, values) {
  return Object.entries(values).reduce((element, [label, value]) => {
    const { elements, problem } = parameter(element, label).set(element, value);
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
    for (const name of Object.keys(fields).filter((key) => fields[key].type !== "derived")) {
      const values = new Set(reached.map(({ props }) => JSON.stringify(props[name])));
      assert.ok(values.size > 1, `${kind} ${name}`);
    }
    for (const element of reached) {
      const labels = parametersOf(element).map(({ field }) => field.label);
      assert.equal(new Set(labels).size, labels.length);
    }
  }
});

test("a lens set by its focal length has it when traced, and keeps its shape", () => {
  const source = { id: "source", kind: "source", x: -50 };
  for (const { name, element } of PRESETS.lens) {
    for (const focalMm of [90, 1500, -120]) {
      const lens = set(element, { "Focal length": focalMm });
      const { eflMm } = lensReport([source, lens], LINE_NM.d);
      assert.ok(Math.abs(eflMm - focalMm) < 0.001, `${name}: ${eflMm} for ${focalMm}`);
      const keepsSign = focalMm * get(element, "Focal length") > 0;
      if (keepsSign) assert.equal(varietyOf(lens), varietyOf(element));
    }
  }
});

test("the six lens shapes are known by their faces", () => {
  for (const { name, element } of PRESETS.lens.slice(0, 6)) assert.equal(varietyOf(element), name);
});

test("a flat plate bends evenly, and a lens keeps its focal length as it turns ideal or real", () => {
  const bent = set(plain("lens", { r1Mm: null, r2Mm: null }), { "Focal length": 200 });
  assert.equal(bent.props.r1Mm, -bent.props.r2Mm);
  const ideal = set(bent, { "Ideal lens": true });
  assert.deepEqual(set(ideal, { "Ideal lens": false }), bent);
  const real = set(ideal, { "Focal length": 80, "Ideal lens": false });
  assert.ok(Math.abs(get(real, "Focal length") - 80) < 1e-9);
});

test("a glass is the same by name, by index and Abbe number, or by A and B", () => {
  const byName = set(plain("prism"), { Material: "F2" });
  // Schott's figures for F2.
  const byAbbe = set(plain("prism"), { Index: 1.62004, "Abbe number": 36.37 });
  assert.ok(Math.abs(byAbbe.props.glass.A - byName.props.glass.A) < 1e-5);
  assert.ok(Math.abs(byAbbe.props.glass.B - byName.props.glass.B) < 1e-5);
  const { A, B } = byName.props.glass;
  assert.equal(get(set(plain("prism"), { "Cauchy A": A, "Cauchy B": B }), "Material"), "F2");
  assert.equal(get(plain("prism"), "Material"), null);
});

test("the hidden pitch of a wide opening does not refuse a second opening", () => {
  assert.equal(set(plain("slit"), { Opening: 12, Openings: 2 }).props.pitchMm, 24);
});
