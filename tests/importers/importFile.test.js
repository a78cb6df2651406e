import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import jpeg from "jpeg-js";

import * as fc from "fast-check";

import { runToEnd } from "../../modules/basics/index.js";
import { importFile, importText } from "../../modules/importers/index.js";
import { LIMITS, serializeScheme } from "../../modules/scheme/index.js";
import { exportBoard } from "../../modules/viewer/index.js";
import { serializeBackup } from "../support/atOnce.js";
import { readFixture, sampleScheme } from "../support/fixtures.js";

const SCHEME = { ...sampleScheme(), name: "é 30° 5 µm" };
const FILE = serializeScheme(SCHEME);

const refuses = (content, fileName, message) =>
  assert.rejects(importFile(Buffer.from(content), fileName), { name: "SchemeError", message });

test("UTF-8 and UTF-16, as editors save them, give the same scheme", async () => {
  const marked = `\uFEFF${FILE.replaceAll("\n", "\r\n")}`;
  const contents = [
    new TextEncoder().encode(FILE).buffer,
    Buffer.from(marked),
    Buffer.from(marked, "utf16le"),
    Buffer.from(marked, "utf16le").swap16(),
  ];
  for (const content of contents) {
    const { scheme, notes } = await importFile(content, "lab.json.txt");
    assert.deepEqual({ scheme, notes }, { scheme: SCHEME, notes: [] });
  }
});

test("an encoding that cannot be told is refused with the cause", async () => {
  const plain = JSON.stringify({ name: SCHEME.name, elements: [] });
  await refuses(Buffer.from(plain, "latin1"), "lab.json", /not saved as UTF-8/);
  await refuses(Buffer.from(plain, "utf16le"), "lab.json", /not UTF-8/);
});

test("a name that was garbled before it was exported still opens", async () => {
  const { scheme } = await importFile(Buffer.from('{"name": "5 \uFFFDm", "elements": []}'));
  assert.equal(scheme.name, "5 \uFFFDm");
});

test("a file of another kind is named as such, whatever it is called", async () => {
  const svg = runToEnd(exportBoard({ scheme: SCHEME }));
  await refuses(readFileSync("assets/mark.png"), "lab.json", /is a picture/);
  await refuses(
    jpeg.encode({ width: 1, height: 1, data: new Uint8Array(4) }).data,
    "lab.json",
    /is a picture/,
  );
  await refuses(`<?xml version="1.0"?>\n${svg}`, "lab.json", /is an SVG picture/);
  await assert.rejects(importText(svg), /is an SVG picture/);
  await refuses("%PDF-1.7\n", "lab.json", /is a PDF/);
  await refuses("PK\x03\x04\x14\0\0\0", "lab.docx", /ZIP archive/);
  await refuses(`{\\rtf1\\ansi ${FILE}}`, "lab.json", /rich text/);
  await refuses("RDM; LEN", "TESSAR.SEQ", /CODE V lens file/);
  await refuses("LEN NEW", "tessar.len", /OSLO lens file/);
  await refuses("x,power\r\n0,1\r\n", "sweep.csv", /not JSON/);
  await refuses(Buffer.alloc(LIMITS.schemeBytes + 1, "a"), "log.txt", /too large/);
});

test("the notes say what was left out, and of which scheme", async () => {
  const [lamp, ...rest] = SCHEME.elements;
  const odd = {
    ...SCHEME,
    name: "Odd",
    elements: [{ ...lamp, hue: 3 }, ...rest, { kind: "fibre" }],
  };
  assert.deepEqual((await importText(JSON.stringify(odd))).notes, [
    "Skipped 1 element of unknown kind: fibre.",
    "Ignored 1 field that this version of the format does not have: hue.",
  ]);
  const { notes } = await importText(JSON.stringify({ schemes: [SCHEME, odd] }));
  assert.equal(notes[0], "“Odd”: Skipped 1 element of unknown kind: fibre.");
});

test("a backup and a saved link come through the same door", async () => {
  const records = { settings: { angleUnit: "rad" } };
  const backup = await importFile(Buffer.from(serializeBackup([SCHEME], records)), "all.json");
  assert.deepEqual([backup.format, backup.schemes, backup.records], ["backup", [SCHEME], records]);
  const shortcut = `[InternetShortcut]\r\nURL=${readFixture("version-1-link.txt")}`;
  const { format, scheme } = await importFile(Buffer.from(shortcut), "lab.url");
  assert.deepEqual([format, scheme.elements.length], ["link", SCHEME.elements.length]);
});

test("any other bytes are refused in a sentence", async () => {
  const content = fc.oneof(fc.uint8Array({ maxLength: 200 }), fc.string(), fc.json());
  const refused = fc.asyncProperty(content, (bytes) => refuses(bytes, "a", /^Th.{15,200}\.$/));
  await fc.assert(refused, { seed: 1, numRuns: 300 });
});
