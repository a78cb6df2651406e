import assert from "node:assert/strict";
import { afterEach, test } from "node:test";

import { preset } from "../../app/content/course/parts.js";
import { matcherFor } from "../../app/utils/search.js";
import { createCompute } from "../../modules/compute/index.js";
import { traceRays } from "../../modules/engine/index.js";
import { findFoci, focusLabel } from "../../modules/instruments/index.js";
import {
  adoptLanguage,
  alphabetically,
  amount,
  ENGLISH,
  formatAmount,
  formatShare,
  languageFor,
  loadLanguage,
  phrase,
  PhrasedError,
  readAmount,
  say,
  switchLanguage,
  t,
  toCsv,
  withLongTexts,
} from "../../modules/text/index.js";

const speak = (locale, topics = {}) =>
  adoptLanguage({ code: locale, locale, json: JSON.stringify(topics) });

const label = phrase("kinds:fields.width");

afterEach(() => switchLanguage(ENGLISH));

test("the device's first language that Sundog has is taken, with its region, unless one was chosen", () => {
  const languages = [ENGLISH, ...["es", "fr", "pt-BR", "zh-Hans"].map((code) => ({ code }))];
  for (const [locales, chosen, code, locale] of [
    [["de-DE", "fr-CH", "en"], null, "fr", "fr-CH"],
    [["es-419"], null, "es", "es-419"],
    [["pt"], null, "pt-BR", "pt-BR"],
    [["pt-PT"], null, "pt-BR", "pt-PT"],
    [["zh-CN"], null, "zh-Hans", "zh-Hans-CN"],
    [["en-US@posix"], null, "en", "en-US"],
    [["ja"], null, "en", "en"],
    [[], null, "en", "en"],
    [["en-GB"], "fr", "fr", "fr"],
    [["fr-FR"], "en", "en", "en"],
    [["fr-FR"], "of-a-later-release", "fr", "fr-FR"],
  ]) {
    const found = languageFor(languages, locales, chosen);
    assert.deepEqual([found.code, found.locale], [code, locale]);
  }
});

test("long texts load only once they are needed, and then with every language", async () => {
  const loaded = [];
  const part = (name, topics) => async () => {
    loaded.push(name);
    return { default: JSON.stringify(topics) };
  };
  const language = (locale, after) => ({
    locale,
    parts: {
      main: part(`${locale} main`, {}),
      notes: part(`${locale} notes`, { notes: { experiments: { after } } }),
      course: part(`${locale} course`, {}),
    },
  });
  const [italian, dutch] = [language("it", "Dopo"), language("nl", "Na")];
  await loadLanguage(italian);
  switchLanguage(italian);
  assert.deepEqual(loaded, ["it main"]);
  assert.equal(await withLongTexts(["notes"], Promise.resolve("script")), "script");
  await loadLanguage(dutch);
  assert.equal(t("notes:experiments.after"), "Dopo");
  assert.deepEqual(loaded, ["it main", "it notes", "nl main", "nl notes"]);
});

test("the other thread learns the language before its next job, and again when it restarts", () => {
  const sent = [];
  let answer;
  const compute = createCompute({
    connect({ onMessage }) {
      answer = onMessage;
      return { send: ({ name, language }) => sent.push(name ?? language.locale) };
    },
  });
  speak("fr");
  compute.run("first");
  answer({ type: "ready" });
  answer({ type: "ready" });
  compute.run("second");
  switchLanguage(ENGLISH);
  compute.run("third");
  assert.deepEqual(sent, ["fr", "first", "fr", "first", "second", "en", "third"]);
});

test("numbers and tables follow the region, and an error's message stays in English", () => {
  const table = () =>
    toCsv(
      [
        { label, unit: "mm" },
        { label, unit: "" },
      ],
      [[-1.5, "a;b"]],
    );
  speak("es-MX");
  assert.equal(formatAmount(1.5, "mm"), "1.5 mm");
  assert.equal(table(), 'Width (mm),Width\r\n-1.5,"a;b"\r\n');

  speak("fr", { common: { units: { dioptres: "δ" } }, kinds: { fields: { width: "Épaisseur" } } });
  assert.equal(formatShare(0.125), "12,5\u00a0%");
  assert.equal(table(), '\ufeffÉpaisseur (mm);Épaisseur\r\n-1,5;"a;b"\r\n');
  const error = new PhrasedError(
    phrase("kinds:problems.tooLarge", { label, limit: amount(2.5, "D") }),
  );
  assert.equal(error.message, "Width must be at most 2.5 D.");
  assert.equal(say(error.phrase), "Épaisseur must be at most 2,5 δ.");
});

test("numbers are typed with local marks and words", () => {
  const field = { label, unit: "mm", max: 1e5, inverseUnit: "D", nullLabel: label };
  const read = (typed, unit = "mm") => readAmount(typed, { ...field, unit }, {}).value;
  const typedWords = { degrees: "degré, degrés", infinity: "infini", lines: "traits", per: "par" };
  speak("fr-BE", { common: { units: { dioptres: "δ" }, typedWords } });
  assert.deepEqual(
    ["1,500", "1.5", "1\u202f200,5", "1.500", "5 δ", "Infini"].map((typed) => read(typed)),
    [1.5, 1.5, 1200.5, undefined, 200, null],
  );
  assert.equal(read("22,5 degres", "deg"), 22.5);
  assert.equal(read("600 traits par mm", "lines/mm"), 600);

  speak("zh-Hans", {
    common: { typedWords: { centimetres: "厘米", millimetres: "毫米", lines: "线" } },
  });
  assert.equal(read("１２。５厘米"), 125);
  assert.equal(read("600线/毫米", "lines/mm"), 600);
});

test("search and sorting know the language's letters", () => {
  speak("es");
  assert.deepEqual(["Zoom", "Óptica", "Ñu", "Nube"].sort(alphabetically), [
    "Nube",
    "Ñu",
    "Óptica",
    "Zoom",
  ]);
  for (const [query, text] of [
    ["refraccion", "Refracción"],
    ["oeil", "L’œil myope"],
    ["eau", "Une lentille sous l’eau"],
    ["l'eau", "Goutte d’eau"],
    ["透镜", "凸透镜成像"],
  ])
    assert.ok(matcherFor(query)(text), query);
  assert.ok(!matcherFor("eau")("Un faisceau"));
});

test("the image's focus is behind a converging lens and before a diverging one, from either side", () => {
  speak("fr-CA", { textbook: { points: { imageFocus: "F{{mark}}′" } } });
  for (const [id, sourceX, angleDeg, x] of [
    ["converging-lens", -150, 0, 60],
    ["converging-lens", -150, 180, 60],
    ["converging-lens", 150, 0, -60],
    ["diverging-lens", -150, 0, -60],
  ]) {
    const source = preset("laser", "laser", { x: sourceX, angleDeg: sourceX < 0 ? 0 : 180 });
    const elements = [source, preset(id, "lens", { angleDeg })];
    const primed = findFoci(elements).foci.filter((it) => focusLabel(it, elements) === "F′");
    assert.deepEqual(
      primed.map(({ point }) => Math.round(point[0])),
      [x],
    );
  }
});

test("behind a folding mirror, the image's focus is where the light goes", () => {
  speak("fr-CA", { textbook: { points: { imageFocus: "F{{mark}}′" } } });
  const elements = [
    preset("laser", "laser", { x: -100, y: 200, angleDeg: -45 }),
    preset("plane-mirror", "fold", { x: 100, angleDeg: -22.5 }),
    preset("converging-lens", "lens"),
  ];
  const rays = traceRays(elements);
  const primed = findFoci(elements).foci.find((it) => focusLabel(it, elements, rays) === "F′");
  assert.equal(Math.round(primed.point[0]), -60);
});
