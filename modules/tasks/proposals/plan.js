import { createPacer, roundTo } from "../../basics/index.js";
import { elementLabel, faceCountOf, isSource } from "../../kinds/index.js";
import { labelOf, rayOf, unitOf } from "../../quantities/index.js";
import { LIMITS, readSparseScheme, sparseScheme } from "../../scheme/index.js";
import { rightAnswer, valuesOf } from "../../steps/index.js";
import { phrase } from "../../text/index.js";
import { readQuestion, withValue } from "../questions.js";
import { createReader } from "../readers.js";
import { worded } from "../words.js";
import { chromaticTopic, dyeTopic, filterTopic } from "./colours.js";
import { imageTopic } from "./images.js";
import { moversOf } from "./movers.js";
import { numberQuestions, readoutOf, roundStep, targetOf } from "./numbers.js";
import { pathTopic, shadowTopic } from "./paths.js";
import { routeProposal } from "./route.js";
import { isSolvable, withWorkToDo } from "./solvable.js";
import { surfaceTopic } from "./surface.js";
import { nameMark, readOne } from "./topics.js";
import { diffractionTopic, polarizerTopic } from "./waves.js";

/**
 * What a scheme can ask, under the teacher's choices.
 * @typedef {object} Plan
 * @property {object} scheme  as a task holds it, and its `overlays` that give nothing away
 * @property {Object<string, {id: string, label: object}[]>} offers  what can be `movable`, `hidden`
 *   and `varied`
 * @property {string[]} movable  the teacher's choice, or else the likeliest
 * @property {?{label: object, control: object, values: number[]}} vary
 * @property {{question: object, isSuggested: boolean, worksFor: number[], answer: ?object}[]} proposals
 *   each with the varied values at which it has a solution, and its `{value, unit}` or `{text}`
 */

const TOPICS = [
  imageTopic,
  diffractionTopic,
  polarizerTopic,
  filterTopic,
  dyeTopic,
  surfaceTopic,
  chromaticTopic,
  shadowTopic,
  pathTopic,
];
// Predictions come before whatever shows the light.
const ORDER = ["choose", "draw", "number", "table", "reach", "route"];
const SUGGESTED = 3;
const LIGHT = { choose: "incident", number: "incident", draw: "off" };
/** A question is dropped if its solution takes more to find. Among more faces, each slice costs more. */
const MOST_WORK = { slices: 2000, upToFaces: 24 };

/** Without the readings, overlays and attached rulers that would give answers away. */
const forPupils = ({ elements, annotations = [] }) =>
  JSON.parse(
    JSON.stringify(
      sparseScheme({
        elements: elements.filter(({ enabled = true }) => enabled),
        annotations: annotations.filter(({ attachments }) => !attachments),
      }),
    ),
  );

function withLabels({ facts = {}, ...topic }, elements) {
  const labelled = Object.entries(facts).map(([name, fact]) => [
    name,
    { label: labelOf(fact.value, elements), ...fact },
  ]);
  return { ...topic, facts: Object.fromEntries(labelled) };
}

/** One of a topic's questions as a task holds it, and what else must hold for it to be fair. */
function proposalOf(topic, written, { scheme: { elements }, controls, hidden }) {
  const {
    name,
    needs = [],
    about = topic.about,
    when,
    isFair,
    isMystery,
    solvedBy,
    ...fields
  } = written;
  const { kind, light = LIGHT[kind] ?? "on", prompt = phrase(`tasks:ask.${name}`) } = fields;
  const label =
    elements.some((it) => it !== about && it.kind === about?.kind) && elementLabel(about, elements);
  const marks = [
    ...(kind === "draw" ? [] : (topic.marks ?? [])),
    ...(label ? [nameMark(about, label)] : []),
  ];
  return {
    isMystery,
    solvedBy,
    isFair: when ? async ({ scheme }, read) => (await read([when], scheme.elements))[0] : isFair,
    question: {
      id: `${kind}-${name}`,
      ...(light !== "on" && { light, without: topic.without }),
      readouts: needs.map((it) => readoutOf(topic.facts[it])),
      ...(kind === "reach" && { controls }),
      ...fields,
      prompt: label ? phrase("tasks:ask.about", { name: label, question: prompt }) : prompt,
      marks,
      // The axis has F on it, which would show a hidden focal length.
      overlays: {
        ...topic.overlays,
        ...(hidden.length > 0 && { axis: false }),
        ...(kind === "draw" && { stretch: 1 }),
      },
    },
  };
}

async function proposalsOf(topic, setup) {
  const written = Object.entries(topic.questions ?? {})
    .filter(
      ([, question]) => question && !question.needs?.some((name) => setup.hidden.includes(name)),
    )
    .map(([name, question]) => ({ name, ...question }));
  return [...written, ...(await numberQuestions(topic, setup))].map((it) =>
    proposalOf(topic, it, setup),
  );
}

/** For a scheme that no law gives a table: a target for the first reading that a control changes. */
async function readingProposal(topic, setup) {
  for (const [name, value] of Object.entries(topic.readings || {})) {
    const target = await targetOf(
      name,
      { value, label: labelOf(value, setup.scheme.elements) },
      setup,
    );
    if (target) return proposalOf(topic, target, setup);
  }
  return null;
}

async function candidatesOf(bench, topics, setup) {
  const candidates = [
    routeProposal(
      bench,
      setup.controls.map(({ of }) => of[0]),
    ),
  ];
  for (const topic of topics) candidates.push(...(await proposalsOf(topic, setup)));
  const hasTable = candidates.some((it) => it?.question.kind === "table");
  for (const topic of hasTable ? [] : topics) candidates.push(await readingProposal(topic, setup));
  return candidates.filter(Boolean);
}

/** Round values on either side of a setting, as far as its element takes them. */
function variationAbout({ label, control, step: given }, scheme) {
  const valueIn = (it) => valuesOf({ controls: [control], scheme: it })[0];
  const now = valueIn(scheme);
  const step = given ?? roundStep(Math.abs(now) / 16);
  const [low, high] = control.range ?? [-Infinity, Infinity];
  const values = Array.from({ length: LIMITS.taskVariants }, (_, i) =>
    roundTo(now + (i - (LIMITS.taskVariants >> 1)) * step, step),
  )
    .filter((value) => value > low && value < high)
    .filter((value) => Math.abs(valueIn(withValue(scheme, control, value)) - value) < step / 10);
  return {
    label,
    values,
    control: { ...control, range: [Math.min(now, ...values), Math.max(now, ...values)] },
  };
}

async function answerOf({ question }, { scheme, signConvention, pauseIfDue }) {
  const read = createReader(pauseIfDue);
  if (question.kind === "number") {
    const [value] = await read([question.value], scheme.elements, { signConvention });
    return { value, unit: unitOf(question.value, scheme.elements) };
  }
  if (question.kind !== "choose") return null;
  const { choice } = await rightAnswer(readQuestion(worded(question), scheme), { read });
  return { text: question.options.find(({ id }) => id === choice).text };
}

async function solvableAmong(candidates, setup, vary) {
  const variants =
    vary?.values.map((value) => [value, withValue(setup.scheme, vary.control, value)]) ?? [];
  const solvable = [];
  for (const candidate of candidates) {
    await setup.pauseIfDue();
    const proposal = await withWorkToDo(candidate, setup);
    if (!(await isSolvable(proposal, setup))) continue;
    const worksFor = [];
    for (const [value, varied] of variants) {
      await setup.pauseIfDue();
      if (await isSolvable(proposal, setup, varied)) worksFor.push(value);
    }
    const { question, isMystery } = proposal;
    solvable.push({ question, isMystery, worksFor, answer: await answerOf(proposal, setup) });
  }
  return solvable;
}

/** Every mystery is suggested, and the first question of each of the first few kinds. */
function inOrder(proposals) {
  const kinds = ORDER.map((kind) => proposals.filter(({ question }) => question.kind === kind));
  return kinds
    .filter(({ length }) => length > 0)
    .flatMap((alike, place) =>
      alike.map(({ isMystery, ...it }, i) => ({
        ...it,
        isSuggested:
          isMystery || (i === 0 && place < (it.question.kind === "route" ? 1 : SUGGESTED)),
      })),
    );
}

/**
 * `movable` has the ids of elements, and `hidden` and `varied` those of facts, as a Plan `offers` them.
 * The answers are given in the teacher's `signConvention`.
 * @returns {Promise<Plan>}
 */
export async function planTask(wanted) {
  const { scheme: built, movable: chosen, hidden = [], varied, signConvention } = wanted;
  const pauseIfDue = createPacer();
  const sparse = forPupils(built);
  const { scheme } = readSparseScheme(sparse);
  const { elements } = scheme;
  const source = elements.find(isSource);
  if (!source) return { scheme: sparse, offers: {}, movable: [], proposals: [] };

  const bench = {
    source,
    elements,
    ray: rayOf(source, elements, {}),
    overlays: built.overlays ?? {},
    hasHidden: hidden.length > 0,
  };
  const topics = [];
  for (const topicOf of TOPICS) {
    await pauseIfDue();
    const topic = topicOf(bench);
    if (topic) topics.push(withLabels(topic, elements));
  }

  const movers = moversOf(bench, topics).map((control) => {
    const element = elements.find(({ id }) => id === control.of[0]);
    return {
      id: element.id,
      label: elementLabel(element, elements),
      control,
      isLocked: element.locked,
    };
  });
  const movable =
    chosen ??
    movers
      .filter(({ isLocked }) => !isLocked)
      .slice(0, 1)
      .map(({ id }) => id);
  const controls = movers
    .filter(({ id }) => movable.includes(id))
    .map(({ control, label }) => (movable.length > 1 ? { ...control, label } : control));
  const settings = topics
    .flatMap(({ facts }) => Object.entries(facts).map(([id, fact]) => ({ id, ...fact })))
    .filter(({ control, value }) => control && readOne(value, elements) !== null);
  // A teacher's choices are kept, and may be those of the scheme before a change.
  const canHide = (id) => settings.some((it) => it.id === id && it.law);
  if (!hidden.every(canHide)) return planTask({ ...wanted, hidden: hidden.filter(canHide) });
  const variedFact = settings.find(({ id }) => id === varied);
  const vary = variedFact && variationAbout(variedFact, scheme);

  const mostSlices = MOST_WORK.slices * Math.min(1, MOST_WORK.upToFaces / faceCountOf(elements));
  const newReader = () => createReader(pauseIfDue, mostSlices);
  const setup = { scheme, controls, hidden, signConvention, pauseIfDue, newReader };
  const candidates = await candidatesOf(bench, topics, setup);
  const offered = (items) => items.map(({ id, label }) => ({ id, label }));
  return {
    scheme: sparse,
    overlays: { light: bench.overlays.light, arrows: bench.overlays.arrows },
    offers: {
      movable: offered(movers),
      hidden: offered(settings.filter(({ law }) => law)),
      varied: offered(settings),
    },
    movable,
    vary,
    proposals: inOrder(await solvableAmong(candidates, setup, vary)),
  };
}
