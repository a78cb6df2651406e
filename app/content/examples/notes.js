// The words of notes and experiments. They are left out of the first download.
import { distance, originOf } from "../../../modules/basics/index.js";
import { ELEMENT_FIELDS, KINDS } from "../../../modules/kinds/index.js";
import { indexAt, LINE_NM } from "../../../modules/materials/index.js";
import * as topics from "../../../modules/text/en/notes/index.js";
import { addTopics, amount, messageAt, t } from "../../../modules/text/index.js";
import { changedElements, withElements } from "./changes.js";
import { sayFigure } from "./figures.js";

addTopics(topics);

/**
 * The reader's Units, and their `signConvention`. Any part may be left out.
 * @typedef {object} Notation
 */

function amountOf(figure, elements) {
  const named = (id) => elements.find((element) => element.id === id);
  if (figure.apart) return amount(distance(...figure.apart.map(named).map(originOf)), "mm");
  if (figure.indexOf) return amount(indexAt(named(figure.indexOf).props, LINE_NM.d));
  if (!figure.setting) return figure;
  const [id, field] = figure.setting;
  const element = named(id);
  const [value] = [element[field] ?? element.props[field]].flat();
  const { item, unit = item?.unit } = ELEMENT_FIELDS[field] ?? KINDS[element.kind].fields[field];
  return amount(figure.isSize ? Math.abs(value) : value, unit);
}

function sayFigures(figures, elements, notation) {
  const said = Object.entries(figures).map(([name, figure]) => [
    name,
    sayFigure(amountOf(figure, elements), notation),
  ]);
  return Object.fromEntries(said);
}

export const keyOfNote = ({ id, categoryId }) => `${categoryId}Notes:${id}`;

/** An example's note as Markdown, in a reader's Notation. */
export function noteOf(example, notation = {}) {
  const at = keyOfNote(example);
  const paragraphs = { joinArrays: "\n\n" };
  const convention = notation.signConvention === "cartesian" ? "cartesian" : "realIsPositive";
  const replace = {
    ...sayFigures(example.figures, example.scheme.elements, notation),
    lensEquation: t(`notes:lensEquation.${convention}`, paragraphs),
    mirrorEquation: t(`notes:mirrorEquation.${convention}`, paragraphs),
  };
  const text = t(`${at}.note`, { ...paragraphs, replace });
  return messageAt(`${at}.credit`) ? `${text}\n\n> ${t(`${at}.credit`)}` : text;
}

/**
 * @typedef {object} Experiment
 * @property {string} id
 * @property {string} action  the words on its button
 * @property {string} question
 * @property {Object<string, string>} options  by id, in order
 * @property {string} answer  the id of the option that the engine bears out
 * @property {string} result
 * @property {object} scheme  after it
 */

/** @returns {Experiment[]} */
export function experimentsOf(example, notation = {}) {
  const shared = sayFigures(example.figures, example.scheme.elements, notation);
  return example.experiments.map(({ id, answer, changes, figures = {} }) => {
    const at = `${keyOfNote(example)}.experiments.${id}`;
    const scheme = withElements(example.scheme, changedElements(example.scheme.elements, changes));
    const replace = { ...shared, ...sayFigures(figures, scheme.elements, notation) };
    const text = (part) => t(`${at}.${part}`, { replace });
    const options = Object.keys(messageAt(`${at}.options`)).map((it) => [
      it,
      text(`options.${it}`),
    ]);
    return {
      id,
      answer,
      scheme,
      action: text("action"),
      question: text("question"),
      options: Object.fromEntries(options),
      result: text("result"),
    };
  });
}
