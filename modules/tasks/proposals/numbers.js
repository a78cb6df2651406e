// The questions that a topic's facts give: a number, a table of it, and a target for it.
import { powerOfTenUpTo, roundTo, roundToDigits } from "../../basics/index.js";
import { unitOf } from "../../quantities/index.js";
import { judge, withValues } from "../../steps/index.js";
import { phrase } from "../../text/index.js";
import { withValue } from "../questions.js";
import { readOne } from "./topics.js";

const SHOWN_DIGITS = 3;
const ROWS = 4;
const LEAST_TARGET = 0.02;
const SMALL_ANGLE_DEG = 10;
const SETTINGS_TRIED = 8;

/** The largest of 1, 2, 5, 10, 20… that is no more than a size. */
export function roundStep(size) {
  const decade = powerOfTenUpTo(size);
  return roundToDigits(decade * ([5, 2].find((digit) => digit * decade <= size) ?? 1), 1);
}

export const readoutOf = ({ value, label }) => ({ value, label });

/** Whether a pupil who puts the numbers that are `given`, as rounded, into the law is marked right. */
async function followsLaw({ facts, name, given }, scheme, read, within) {
  const readings = await read(
    given.map((it) => facts[it].value),
    scheme.elements,
  );
  const worked = (it) =>
    given.includes(it)
      ? roundToDigits(readings[given.indexOf(it)] ?? NaN, SHOWN_DIGITS)
      : facts[it].law(...facts[it].from.map(worked));
  const step = { kind: "number", value: facts[name].value, within, mistakes: [], scheme };
  const value = worked(name);
  return Number.isFinite(value) && (await judge(step, { value }, read)).isRight;
}

/** Round values within a control's range, each with the `elements` at that `value`. */
function settingsOf(control, scheme) {
  const [low, high] = control.range;
  const step = roundStep((high - low) / SETTINGS_TRIED);
  const first = Math.floor(low / step) + 1;
  return Array.from({ length: Math.ceil(high / step) - first }, (_, i) => {
    const value = roundTo((first + i) * step, step);
    return { value, elements: withValue(scheme, control, value).elements };
  });
}

/** A control that changes some of the given facts, and round `settings` of it at which the law holds. */
async function seriesOf(asked, { scheme, controls, newReader }) {
  const read = newReader();
  for (const control of controls) {
    const fair = [];
    for (const setting of settingsOf(control, scheme)) {
      if (await followsLaw(asked, setting, read)) fair.push(setting);
    }
    if (fair.length < ROWS) continue;
    fair.sort((a, b) => Math.abs(a.value) - Math.abs(b.value));
    const settings = Array.from(
      { length: ROWS },
      (_, i) => fair[Math.floor((i * fair.length) / ROWS)],
    );
    const readings = (name) =>
      settings.map(({ elements }) =>
        roundToDigits(readOne(asked.facts[name].value, elements), SHOWN_DIGITS),
      );
    const changing = asked.given.filter((name) => new Set(readings(name)).size > 1);
    if (changing.length > 0) return { control, settings, changing };
  }
  return null;
}

function tableOf(asked, { control, settings, changing }) {
  const { facts, name, given, isMystery } = asked;
  return {
    name,
    kind: "table",
    prompt: phrase("tasks:ask.table", { question: phrase(`tasks:find.${name}`) }),
    light: isMystery ? "on" : "incident",
    needs: given.filter((it) => !changing.includes(it)),
    controls: [control],
    rows: settings.map(({ value }) => [value]),
    columns: [
      ...changing.map((it) => readoutOf(facts[it])),
      { ...readoutOf(facts[name]), isAsked: true, isSigned: facts[name].isSigned },
    ],
    isFair: async (step, read) =>
      (
        await Promise.all(step.rows.map((row) => followsLaw(asked, withValues(step, row), read)))
      ).every(Boolean),
  };
}

/** The first of some round settings that changes a formula's value by enough, with that `reading`. */
async function settingThatChanges(value, { scheme, controls, newReader }) {
  const read = newReader();
  const [now] = await read([value], scheme.elements);
  for (const control of controls) {
    const settings = settingsOf(control, scheme).reverse();
    for (const setting of settings.filter((_, i) => i % 2 === 1)) {
      const [reading] = await read([value], setting.elements);
      if (reading > LEAST_TARGET && Math.abs(reading - now) > 0.2 * now)
        return { ...setting, control, reading };
    }
  }
  return null;
}

/** A goal for a fact, if some control changes it by enough. */
export async function targetOf(name, { value: signed, label }, setup) {
  // A target has no sign, so that it means the same in either convention.
  const value = ["abs", signed];
  const setting = await settingThatChanges(value, setup);
  if (!setting) return null;
  const [target, unit] = [roundToDigits(setting.reading, 2), unitOf(value, setup.scheme.elements)];
  return {
    name,
    kind: "reach",
    solvedBy: [setup.controls.indexOf(setting.control), { values: [setting.value] }],
    prompt: phrase("tasks:ask.target", { label }),
    readouts: [
      { value, label },
      { value: [unit || "plain", target], label: phrase("tasks:labels.target") },
    ],
    until: ["near", value, target, unit === "deg" ? 0.6 : roundToDigits(0.03 * target, 2)],
  };
}

/** The usual half a degree would let any guess at a small angle pass. */
function toleranceOf({ value }, { elements }) {
  const size = Math.abs(readOne(value, elements));
  const isSmallAngle = unitOf(value, elements) === "deg" && size > 0.001 && size < SMALL_ANGLE_DEG;
  return isSmallAngle ? roundToDigits(0.05 * size, 1) : undefined;
}

/** Each fact that can be asked for, with those that are `given` in place of any `hidden` one. */
function askedOf(facts, hidden) {
  const isHidden = (name) => hidden.includes(name);
  return Object.entries(facts).flatMap(([name, { law, control, from }]) => {
    if (!law || (control && !isHidden(name))) return [];
    const given = [...new Set(from.flatMap((it) => (isHidden(it) ? facts[it].from : it)))];
    if (given.includes(name) || given.some(isHidden)) return [];
    return { facts, name, given, isMystery: isHidden(name) };
  });
}

export async function numberQuestions({ facts }, { hidden, ...setup }) {
  const questions = [];
  let hasTable = false;
  for (const asked of askedOf(facts, hidden)) {
    if (!(await followsLaw(asked, setup.scheme, setup.newReader()))) continue;
    const { name, given, isMystery } = asked;
    const within = toleranceOf(facts[name], setup.scheme);
    questions.push({
      ...{ name, isMystery, within, value: facts[name].value },
      kind: "number",
      prompt: phrase(`tasks:find.${name}`),
      needs: given,
      // A mystery is the same wherever things are moved, so pupils may take more readings of it.
      ...(isMystery && { light: "on", controls: setup.controls }),
      isFair: ({ scheme }, read) => followsLaw(asked, scheme, read, within),
    });
    const series = !hasTable && (await seriesOf(asked, setup));
    if (!series) continue;
    hasTable = true;
    questions.push(
      tableOf(asked, series),
      !isMystery && (await targetOf(name, facts[name], setup)),
    );
  }
  return questions.filter(Boolean);
}
