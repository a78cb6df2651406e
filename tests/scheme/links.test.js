import assert from "node:assert/strict";
import { test } from "node:test";
import { deflateSync, inflateSync } from "node:zlib";

import {
  asDocument,
  decodeFragment,
  encodeFragment,
  findDocuments,
  findLinks,
  LIMITS,
  packDocument,
  serializeDocument,
} from "../../modules/scheme/index.js";
import { sayInEnglish } from "../../modules/text/index.js";
import { parseImport } from "../support/atOnce.js";
import { sampleScheme } from "../support/fixtures.js";
import { schemeContent } from "../support/schemeContent.js";

const SCHEME = sampleScheme();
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

test("a link opens from any ordinary message", () => {
  const link = `https://school.example/lab/#${FRAGMENT}`;
  const wrapped = (width, mark) => link.replace(new RegExp(`.{${width}}`, "g"), `$&${mark}`);
  const redirect = (url) => `https://safe.example/?url=${encodeURIComponent(url)}&data=05%7C01`;
  const texts = [
    `  ${link}\n`,
    `[10:32] ${link}`,
    `[08/01/2027, 10:32] Ann: ${link} 👍`,
    `{Year 9} ${link}`,
    `[lab](${link})`,
    `[${link}](${link})`,
    `"${link}"`,
    `<${link}|the lab>`,
    `_${link}_ and more words`,
    `请看${link}。`,
    `Notes at https://school.example/notes. Task #3: ${link}. Bring a ruler`,
    `https://school.example/#lenses ${link}`,
    `${link.slice(0, 60)}…<${link}>`,
    `${link}?utm_source=chat`,
    `school.example/lab/#${FRAGMENT}`,
    FRAGMENT,
    link.replace("#", "%23"),
    link.replace(/[_#-]/g, "\\$&"),
    redirect(link),
    redirect(redirect(link)),
    `<iframe style="background: #000" src="viewer.html#${FRAGMENT}" title="Bench"></iframe>`,
    `> ${wrapped(70, "\n> ")}`,
    `>> ${wrapped(28, "\r\n>> ")}`,
    ...[" ", "%20", "=\r\n", "\u200b", "\u00ad"].map((mark) => wrapped(60, mark)),
    ...["A", "Hi", "Bye", "Best"].map((word) => `${wrapped(72, "\r\n")}\r\n${word}`),
  ];
  for (const text of texts) {
    const { format, schemes, notes } = parseImport(text);
    assert.deepEqual(
      [format, schemes.map(schemeContent), notes],
      ["link", [schemeContent(SCHEME)], []],
    );
  }
});

test("every link in a text is found, with its line and type", () => {
  const answer = asDocument("answer", { pupil: "Zoë" });
  const links = [
    FRAGMENT,
    FRAGMENT.slice(0, 99),
    packDocument(answer),
    FRAGMENT,
    encodeFragment({ name: "Second" }),
  ];
  const text = links.map((fragment) => `Mine is sundog://#${fragment}`).join("\n");
  assert.deepEqual(
    findLinks(text).map(({ line, type, isRepeat }) => [line, type, isRepeat]),
    [
      [1, "scheme", false],
      [2, undefined, undefined],
      [3, "answer", false],
      [4, "scheme", true],
      [5, "scheme", false],
    ],
  );
  assert.deepEqual(findLinks(text)[2].data, answer);
  assert.deepEqual(findDocuments(serializeDocument(answer)), [{ type: "answer", data: answer }]);

  const { schemes, notes } = parseImport(text);
  assert.deepEqual(
    schemes.map(({ name }) => name),
    [SCHEME.name, "Second"],
  );
  assert.match(
    notes.map(sayInEnglish).join(),
    /line 2\. This link is damaged.*line 3\. This is an answer/,
  );
});

test("a text with too many links, or too much in them, is refused", () => {
  const small = `#${encodeFragment({})}\n`;
  assert.equal(findLinks(small.repeat(LIMITS.linksInText)).length, LIMITS.linksInText);
  assert.throws(() => findLinks(small.repeat(LIMITS.linksInText + 1)), /more than 1,000 links/);
  assert.throws(() => findLinks(`#${fragmentOf(" ".repeat(2e6))}`.repeat(20)), /over 10 MB/);
});

test("a short link that inflates past the limit is refused", () => {
  const fragment = fragmentOf(`{"elements":[]${" ".repeat(6e6)}}`);
  assert.ok(fragment.length < 8192);
  assert.throws(() => decodeFragment(fragment), /too large/);
});

test("a link from a newer version is refused, and its unknown kinds are counted", () => {
  assert.throws(() => decodeFragment(fragmentOf('{"schemaVersion":99}')), /newer version/);
  assert.equal(
    decodeFragment(fragmentOf('{"elements":[{"kind":"fibre"},{"kind":"lens"}]}')).skipped,
    1,
  );
});
