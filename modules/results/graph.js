import { cosDeg, groupBy, sinDeg, sumOf } from "../basics/index.js";
import { formatAmount, say, shownUnit, t } from "../text/index.js";
import { fitLine } from "./fit.js";

/**
 * What is plotted one way: a quantity's `label`, a phrase, with its kept `unit`, in one `form`.
 * @typedef {{label: object, unit: string, form?: string}} Axis
 */

const DIGITS = 4;
const SUPERSCRIPTS = { 1: "¹", 2: "²" };

const isAngle = (unit) => unit === "deg";

/** `power` is what becomes of the unit. */
const FORMS = {
  plain: { suits: () => true, apply: (value) => value, power: 1 },
  sine: { suits: isAngle, apply: sinDeg, power: 0 },
  cosineSquared: { suits: isAngle, apply: (degrees) => cosDeg(degrees) ** 2, power: 0 },
  reciprocal: { suits: (unit) => !isAngle(unit), apply: (value) => 1 / value, power: -1 },
};

/** The forms in which a quantity of some unit can be plotted. */
export const formsOf = (unit) => Object.keys(FORMS).filter((form) => FORMS[form].suits(unit));

/** "sin i", or "1/(Slit width)". */
export function axisName({ label, form = "plain" }) {
  const name = say(label);
  const isOneTerm = form === "plain" || !/[\s/+−-]/.test(name);
  return t(`results:forms.${form}`, { name: isOneTerm ? name : t("results:bracketed", { name }) });
}

/** A product of `{symbol, power}` factors, as "mm⁻¹", "%/°" or "mm²". */
function unitText(factors) {
  const powers = Array.from(
    groupBy(factors, ({ symbol }) => symbol),
    ([symbol, alike]) => ({ symbol, power: symbol ? sumOf(alike, ({ power }) => power) : 0 }),
  );
  const [above, below] = [1, -1].map((sign) => powers.filter(({ power }) => sign * power > 0));
  const raised = ({ symbol, power }) => symbol + (power > 1 ? SUPERSCRIPTS[power] : "");
  if (above.length > 0) return [above.map(raised).join(" "), ...below.map(raised)].join("/");
  return below.map(({ symbol, power }) => `${symbol}⁻${SUPERSCRIPTS[-power]}`).join(" ");
}

export const withUnit = (name, unit) => (unit ? t("measure:plots.inUnit", { name, unit }) : name);

function scaleOf(axis, units) {
  const { apply, power } = FORMS[axis.form ?? "plain"];
  const { symbol, size } = shownUnit(axis.unit, units);
  return {
    symbol,
    power,
    title: withUnit(axisName(axis), unitText([{ symbol, power }])),
    place: (value) => (value === null ? NaN : apply(value) / size ** power),
  };
}

const figureOf = (value, ...factors) =>
  formatAmount(value, unitText(factors), undefined, { digits: DIGITS });

/**
 * Pairs of readings as they are plotted, in the reader's units: `{points, titles, line, figures}`.
 * Pairs with no finite value are left out. `line` is from fitLine, and `figures` has its gradient
 * and intercept as text; both are null if no line fits.
 */
export function graphOf({ points: readings, x, y }, units) {
  const [across, up] = [x, y].map((axis) => scaleOf(axis, units));
  const points = readings
    .map((pair) => [across.place(pair[0]), up.place(pair[1])])
    .filter((point) => point.every(Number.isFinite));
  const line = fitLine(points);
  return {
    points,
    titles: { x: across.title, y: up.title },
    line,
    figures: line && {
      gradient: figureOf(line.gradient, up, { ...across, power: -across.power }),
      intercept: figureOf(line.intercept, up),
    },
  };
}
