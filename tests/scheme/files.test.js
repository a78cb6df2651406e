import assert from "node:assert/strict";
import { test } from "node:test";

import {
  encodeFragment,
  LIMITS,
  parseScheme,
  SCHEMA_VERSION,
  serializeScheme,
} from "../../modules/scheme/index.js";
import { sayInEnglish } from "../../modules/text/index.js";
import { parseImport, serializeBackup } from "../support/atOnce.js";
import { readFixture, sampleScheme } from "../support/fixtures.js";

const FILE = readFixture("version-1-scheme.json");
const SCHEME = sampleScheme();

/** The file after a change, which is handed the scheme and its elements by id. */
function changed(change) {
  const scheme = structuredClone(SCHEME);
  change(scheme, Object.fromEntries(scheme.elements.map((element) => [element.id, element])));
  return JSON.stringify(scheme);
}

const refuses = (text, message) =>
  assert.throws(() => parseImport(text), { name: "SchemeError", message });

const circle = (count) =>
  Array.from({ length: count }, (_, i) => [Math.cos((6 * i) / count), Math.sin((6 * i) / count)]);

const everyObject = (change) =>
  JSON.stringify(SCHEME, (_, value) => (value?.constructor === Object ? change(value) : value));

test("a byte-order mark, CRLF, a code fence, capitals and reordered keys change nothing", () => {
  const variants = [
    `\uFEFF${FILE.replaceAll("\n", "\r\n")}\r\n\r\n`,
    "```json\n" + FILE + "```\n",
    FILE.replaceAll("  ", "\u00A0 "),
    FILE.replace('"lens"', '"Lens"').replace('"linear"', '" LINEAR "'),
    everyObject((object) => Object.fromEntries(Object.entries(object).reverse())),
    "Here is your scheme:\n```json\n" + FILE + "```\nOpen it in Studio.",
  ];
  for (const text of variants)
    assert.deepEqual(parseScheme(text), { scheme: SCHEME, skipped: 0, notes: [] });
});

test("unknown keys change nothing, and are named", () => {
  const everywhere = everyObject((object) => ({ comment: `#${encodeFragment({})}`, ...object }));
  const misspelt = changed((_, { objective }) => {
    objective.props.glass.C = 0.0001;
    objective.props.coatd = true;
  });
  for (const [text, note] of [
    [everywhere, /^Ignored 1 field .*: comment\.$/],
    [misspelt, /^Ignored 2 fields .*: C, coatd\.$/],
  ]) {
    const { scheme, notes } = parseScheme(text);
    assert.deepEqual(scheme, SCHEME);
    assert.match(notes.map(sayInEnglish).join(), note);
  }
});

test("a scheme written by hand needs only the fields that shape its light", () => {
  const at = { x: 0, y: 0, angleDeg: 0 };
  const water = { glass: { A: 1.33, B: 0 }, absorptionPerMm: 0, fluorescent: false };
  const elements = [
    { kind: "lens", ...at, props: { widthMm: 30, idealFocalMm: 50 } },
    { kind: "medium", ...at, locked: null, props: { ...water, emissionNm: 0, vertices: [] } },
  ];
  const { scheme } = parseScheme(JSON.stringify({ name: "Tank", elements }));
  const [lens, medium] = scheme.elements;
  assert.deepEqual([lens.id, lens.enabled, lens.props.coated], ["lens-1", true, false]);
  assert.deepEqual([medium.locked, medium.props.shape, medium.props.widthMm], [false, "box", 40]);
  assert.deepEqual([scheme.schemaVersion, scheme.annotations], [SCHEMA_VERSION, []]);
});

test("a flat face may be written as null or as infinity", () => {
  for (const flat of ['"Infinity"', '"∞"', '"inf"', "Infinity", "-Infinity", "1e999"]) {
    const text = FILE.replace('"r2Mm": null', `"r2Mm": ${flat}`);
    assert.notEqual(text, FILE);
    assert.deepEqual(parseScheme(text).scheme, SCHEME, flat);
  }
});

test("an error names the element, the field and the value", () => {
  refuses(
    changed((_, { objective }) => (objective.props.glass.A = "1,5")),
    "Element 6 (lens “objective”), glass.A: Cauchy A must be a number. It is the text “1,5”.",
  );
  refuses(
    changed((_, { objective }) => delete objective.props.r1Mm),
    "Element 6 (lens “objective”), r1Mm: This field is missing.",
  );
  refuses(
    changed((_, { objective }) => (objective.props.widthMm = 120)),
    /^Element 6 .*widthMm: Width \(120 mm\) must not exceed twice the radius/,
  );
  refuses(
    changed((_, { lamp }) => (lamp.props.wavelengthsNm[2] = 0.656)),
    /^Element 1 .*wavelengthsNm\[2\]: Wavelength must be at least 100 nm/,
  );
  refuses(
    changed((scheme) => scheme.annotations[1].points.pop()),
    /^Annotation 2 \(ruler “span”\), points/,
  );
});

test("repeated and missing ids are mended, and the others kept", () => {
  const text = changed(({ elements, annotations }) => {
    [elements[1].id, elements[2].id, elements[3].id] = ["lamp", "lamp-2", undefined];
    [elements[4].id, annotations[0].id] = [7, "lamp"];
  });
  const { elements, annotations } = parseScheme(text).scheme;
  assert.deepEqual(
    [...elements.slice(0, 6), annotations[0]].map(({ id }) => id),
    ["lamp", "lamp-3", "lamp-2", "crystal-1", "7", "objective", "lamp-4"],
  );
});

test("unknown kinds are skipped and counted", () => {
  const text = changed(({ elements }) => elements.push({ kind: "fibre" }, { kind: "constructor" }));
  const { notes, ...read } = parseScheme(text);
  assert.deepEqual(read, { scheme: SCHEME, skipped: 2 });
  assert.deepEqual(notes.map(sayInEnglish), [
    "Skipped 2 elements of unknown kind: fibre, constructor.",
  ]);
});

test("a newer version is refused before anything else is judged", () => {
  refuses(`{"schemaVersion": ${SCHEMA_VERSION + 1}, "type": "film"}`, /^Made with a newer version/);
  refuses(`{"schemaVersion": ${SCHEMA_VERSION + 1}, "schemes": []}`, /^Made with a newer version/);
});

test("an empty, corrupt or foreign file says which it is", () => {
  refuses("\uFEFF \r\n", /empty/);
  refuses(FILE.slice(0, 900), /not valid JSON/);
  refuses('{\n"name": "A",\n"elements": [],\n}', /line 3 has a comma/);
  refuses(`// Monday\n${FILE}`, /line 1 has a comment/);
  refuses(FILE.replace("-120", "NaN"), /line 9 has a word/);
  refuses("{“elements”: []}", /line 1 has curly or single quotes/);
  for (const text of ["null", "[]", "42", '{"objs": []}']) refuses(text, /not a Sundog scheme/);
  refuses('{"type":"drawing","elements":[]}', /not a Sundog scheme: its type is “drawing”/);
  refuses('{"elements":[{"kind":"resistor"}]}', /all of its elements .* \(resistor\)/);
  refuses("Homework #3 is at https://school.example/#optics", /no Sundog link/);
});

test("a slip in the JSON is named with its line, whatever the labels say", () => {
  const slips = {
    '"x": 1\n"y": 2': "lacks a comma",
    '"x": [1 2]': "lacks a comma",
    '"x" 1': "lacks a comma or a colon",
    '"x": 1,5': "has a comma in place of a decimal point",
    '"x": .5': "has a number",
    '"x": 5 mm': "has a number",
    "x: 1": "has a name without double quotes",
    '"kind": lens': "has a word",
    '"id": "C:\\data"': "has text with no closing quote, or with a single backslash",
    '"id": "lamp,\n"x": 1': "has text with no closing quote",
  };
  for (const [slip, words] of Object.entries(slips)) {
    refuses(
      `{\n"name": "Ann's f // 2, “#1”,]", "y": 1e-5,\n${slip}\n}`,
      new RegExp(`line 3 ${words}`),
    );
  }
  for (const text of [`Here it is: ${FILE}`, `${FILE}That's it`])
    refuses(text, /other text before/);
  for (let end = 1; end < FILE.trim().length; end += 7) refuses(FILE.slice(0, end), /cut short/);
});

test("a file's own words stay text in a message", () => {
  refuses(
    changed((_, { lamp }) => Object.assign(lamp, { id: "$t(common:save)", x: "{{name}} $&" })),
    "Element 1 (source “$t(common:save)”), x: X must be a number. It is the text “{{name}} $&”.",
  );
});

test("each limit admits its last value and refuses the next", () => {
  const ofSize = {
    elements: (count) => (scheme) => (scheme.elements = Array(count).fill(SCHEME.elements[1])),
    annotations: (count) => (scheme) =>
      (scheme.annotations = Array(count).fill(SCHEME.annotations[0])),
    nameLength: (count) => (scheme) => (scheme.name = "🌈".repeat(count)),
    labelLength: (count) => (scheme) => (scheme.annotations[0].text = "a".repeat(count)),
    raysPerSource: (count) => (scheme) => (scheme.elements[0].props.rayCount = count),
    wavelengths: (count) => (scheme) =>
      (scheme.elements[0].props.wavelengthsNm = Array(count).fill(550)),
    vertices: (count) => (scheme) => (scheme.elements[4].props.vertices = circle(count)),
    distanceMm: (x) => (scheme) => (scheme.elements[0].x = x),
  };
  for (const [limit, change] of Object.entries(ofSize)) {
    assert.equal(parseScheme(changed(change(LIMITS[limit]))).skipped, 0);
    refuses(changed(change(LIMITS[limit] + 1)), new RegExp(`\\b${LIMITS[limit]}\\b`));
  }
  refuses(FILE.padEnd(LIMITS.schemeBytes + 1), /too large/);
  refuses(serializeBackup([SCHEME]).padEnd(LIMITS.backupBytes + 1), /too large/);
});

test("the largest scheme that the limits allow fits in a file and in a fragment", () => {
  const vertices = circle(LIMITS.vertices);
  const body = { ...SCHEME.elements[4], props: { ...SCHEME.elements[4].props, vertices } };
  const label = { ...SCHEME.annotations[2], text: "🌈".repeat(LIMITS.labelLength) };
  const largest = {
    ...SCHEME,
    elements: Array(LIMITS.elements).fill(body),
    annotations: Array(LIMITS.annotations).fill(label),
  };
  for (const text of [serializeScheme(largest), `sundog://#${encodeFragment(largest)}`]) {
    assert.deepEqual(parseScheme(text).scheme.elements.at(-1).props.vertices, vertices);
  }
});

test("a reading is not trusted from a file, and a preview's path never travels", () => {
  const text = changed((scheme, { meter }) => {
    meter.props.readout = 0.99;
    scheme.previewPng = "previews/a.png";
  });
  assert.deepEqual(parseScheme(text).scheme, SCHEME);
  assert.doesNotMatch(serializeScheme(JSON.parse(text)), /previews/);
});

test("a backup gives back its schemes, and names the one that is wrong", () => {
  const schemes = [SCHEME, { ...SCHEME, id: "b", name: "Second" }];
  const backup = serializeBackup(schemes);
  assert.match(backup, /^\{"type":"backup","schemaVersion":2,/);
  assert.doesNotMatch(backup, /readout/);
  assert.deepEqual(parseImport(backup), {
    format: "backup",
    records: {},
    schemes,
    skipped: 0,
    notes: [],
  });
  refuses(backup.replace('"Second"', '""'), /^Scheme 2 of this backup: .*Name must not be empty/);
  assert.throws(() => parseScheme(backup), /is a backup/);
});
