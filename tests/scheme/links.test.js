import assert from "node:assert/strict";
import { test } from "node:test";
import { deflateSync, inflateSync } from "node:zlib";

import { decodeFragment, encodeFragment, parseImport } from "../../modules/scheme/index.js";
import { readFixture } from "../support/fixtures.js";
import { schemeContent } from "../support/schemeContent.js";

const SCHEME = JSON.parse(readFixture("version-1-scheme.json"));
const FRAGMENT = encodeFragment(SCHEME);

const fragmentOf = (json) => deflateSync(json).toString("base64url");

test("a fragment is deflated JSON in base64url, without ids, dates or defaults", () => {
  assert.match(FRAGMENT, /^[\w-]+$/);
  const json = inflateSync(Buffer.from(FRAGMENT, "base64url")).toString();
  assert.doesNotMatch(json, /"id"|createdAt|previewPng/);
  assert.deepEqual(JSON.parse(json).elements.at(-1), { kind: "detector", x: 110 });
});

test("a link keeps the order of the ids, which settles overlaps of equal area", () => {
  const kindsById = ({ elements }) =>
    [...elements].sort((a, b) => (a.id < b.id ? -1 : 1)).map(({ kind }) => kind);
  assert.deepEqual(kindsById(decodeFragment(FRAGMENT).scheme), kindsById(SCHEME));
});

test("a link cut at any place says that it is damaged", () => {
  for (let length = 0; length < FRAGMENT.length; length++) {
    assert.throws(() => decodeFragment(FRAGMENT.slice(0, length)), /link is damaged/);
  }
});

test("a link is found in a message, in an embed snippet and across broken lines", () => {
  const link = `https://school.example/lab/#${FRAGMENT}`;
  const texts = [
    `  ${link}\n`,
    `Try #3 for Monday: ${link}. Bring a ruler`,
    `<iframe src="https://school.example/viewer.html#${FRAGMENT}" title="Bench"></iframe>`,
    `<iframe src="viewer.html#${FRAGMENT}" title="Bench"></iframe>`,
    ...["A", "Hi", "Bye", "Best"].map((word) => `${link.replace(/.{72}/g, "$&\r\n")}\r\n${word}`),
  ];
  for (const text of texts) {
    const { format, schemes } = parseImport(text);
    assert.deepEqual([format, schemeContent(schemes[0])], ["link", schemeContent(SCHEME)]);
  }
});

test("a short link that inflates past the limit is refused", () => {
  const fragment = fragmentOf(`{"elements":[]${" ".repeat(6e6)}}`);
  assert.ok(fragment.length < 8192);
  assert.throws(() => decodeFragment(fragment), /too large/);
});

test("a link from a newer version is refused, and its unknown kinds are counted", () => {
  assert.throws(() => decodeFragment(fragmentOf('{"schemaVersion":2}')), /newer version/);
  assert.equal(decodeFragment(fragmentOf('{"elements":[{"kind":"fibre"}]}')).skipped, 1);
});
