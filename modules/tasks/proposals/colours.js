// What filters, a dye and a lens of one glass do to the colours of light.
import { dyeAbsorptionAt, glowYield } from "../../engine/index.js";
import { isFilter, isGlassLens, isSource, isTank, takesReadings } from "../../kinds/index.js";
import { rayOf } from "../../quantities/index.js";
import { parametersOf } from "../../studio/index.js";
import { phrase } from "../../text/index.js";
import { choiceAmong, elementsMetBy, nameMark, readOne, tidyPoint } from "./topics.js";

// Every named filter passes each of these whole, or not at all.
const PRIMARY_BANDS_NM = { red: [600, 700], green: [500, 570], blue: [400, 495] };

// The `others` come of the usual mistakes: adding the filters' colours, or forgetting a filter.
const MIXTURES = {
  red: { of: ["red"], others: ["yellow", "magenta", "noLight"] },
  yellow: { of: ["red", "green"], others: ["red", "green", "noLight"] },
  green: { of: ["green"], others: ["yellow", "cyan", "noLight"] },
  cyan: { of: ["green", "blue"], others: ["green", "blue", "noLight"] },
  blue: { of: ["blue"], others: ["cyan", "magenta", "noLight"] },
  magenta: { of: ["red", "blue"], others: ["red", "blue", "noLight"] },
  noLight: { of: [], others: ["red", "green", "blue"] },
};

const colourName = (id) =>
  id === "noLight" ? phrase("tasks:options.noLight") : phrase(`kinds:choices.tint.${id}`);

/** What a ray meets, as the scheme has it: one ray is traced without its dyes' glow. */
const onTheWay = ({ elements, ray }) =>
  (ray ? elementsMetBy(ray) : []).map(({ id }) => elements.find((it) => it.id === id));

const tintOf = (filter) =>
  parametersOf(filter)
    .find(({ id }) => id === "tint")
    ?.get(filter);

/** One of a source's wavelengths for each primary colour, or null unless it has all three. */
function primariesOf({ props: { wavelengthsNm } }) {
  const lines = Object.entries(PRIMARY_BANDS_NM).map(([name, [low, high]]) => [
    name,
    wavelengthsNm.find((nm) => nm >= low && nm <= high),
  ]);
  return lines.every(([, nm]) => nm) ? lines : null;
}

/** @returns {?import("./topics.js").Topic} */
export function filterTopic({ source, elements }) {
  const [primaries, filters] = [primariesOf(source), elements.filter(isFilter)];
  const areNamed = filters.length > 0 && filters.every((it) => tintOf(it) in MIXTURES);
  if (!primaries || !areNamed || elements.filter(isSource).length > 1) return null;
  const unfiltered = elements.filter((it) => !isFilter(it));
  const [goal] = onTheWay({ elements, ray: rayOf(source, unfiltered, {}) });
  if (!goal || !takesReadings(goal)) return null;

  const looks = (id) => [
    "and",
    ...primaries.map(([name, wavelengthNm]) => {
      const arrives = ["meets", source.id, { element: goal.id, wavelengthNm }];
      return MIXTURES[id].of.includes(name) ? arrives : ["not", arrives];
    }),
  ];
  const right = Object.keys(MIXTURES).find((id) => readOne(looks(id), elements));
  if (!right) return null;
  const options = Object.keys(MIXTURES)
    .filter((id) => id === right || MIXTURES[right].others.includes(id))
    .map((id) => ({ id, text: colourName(id), holds: looks(id) }));
  const landing = ["landingX", "landingY"].map((name) => readOne([name, source.id], unfiltered));
  return {
    marks: [
      ...filters.map((it) => nameMark(it, colourName(tintOf(it)))),
      { kind: "dot", points: [tidyPoint(landing)] },
    ],
    questions: { filtered: { kind: "choose", options } },
  };
}

/** @returns {?import("./topics.js").Topic} */
export function dyeTopic(bench) {
  const glows = ({ props }) =>
    props.fluorescent &&
    bench.source.props.wavelengthsNm.some(
      (nm) => dyeAbsorptionAt(props, nm) * glowYield(props.quantumYield, nm, props.emissionNm) > 0,
    );
  const dye = onTheWay(bench).find(glows);
  if (!dye) return null;
  const options = ["shorter", "sameLength", "longer"].map((id) => ({
    id,
    text: phrase(`tasks:options.${id}`),
  }));
  return {
    about: dye,
    questions: { glow: { kind: "choose", options, right: "longer" } },
  };
}

/** @returns {?import("./topics.js").Topic} */
export function chromaticTopic(bench) {
  const { source, elements } = bench;
  const [lens, ...later] = onTheWay(bench);
  if (!lens || !isGlassLens(lens) || !primariesOf(source) || elements.some(isTank)) return null;
  if (later.some((it) => it !== lens && isGlassLens(it))) return null;
  // The colour that is slower in the glass is refracted more.
  const [red, violet] = [650, 420].map((wavelengthNm) => [
    "speed",
    source.id,
    { wavelengthNm, surface: 2 },
  ]);
  return {
    about: lens,
    questions: {
      nearerFocus: {
        when: [">", ["focalLength", lens.id], 0],
        ...choiceAmong({
          red: ["<", red, violet],
          violet: ["<", violet, red],
          sameFocus: ["near", red, violet, 0],
        }),
      },
    },
  };
}
