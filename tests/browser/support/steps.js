// Answering any step by touch, in millimetres and degrees.
import { unitOf } from "../../../modules/quantities/index.js";
import {
  controlField,
  gripsOf,
  rightAnswer,
  sketchOf,
  valuesOf,
  withValues,
} from "../../../modules/steps/index.js";
import { formatNumber, readAmount, shownUnit } from "../../../modules/text/index.js";
import { boardView, dragOnBoard, tapBoard } from "./board.js";
import { expect } from "./test.js";

export const mainButton = (page) => page.getByTestId("step-action");

export const outcome = (page) => page.getByTestId("outcome");

const radio = (page, group, index) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio").nth(index);

async function nudgeTo(page, field, value) {
  const shown = await page.getByRole("slider").getAttribute("aria-valuetext");
  const ticks = (value - readAmount(shown, field, {}).value) / field.step;
  const nudge = page.getByRole("button", { name: ticks > 0 ? /^Increase/ : /^Decrease/ });
  for (let left = Math.abs(ticks); left > 0.01; left--) await nudge.tap();
}

/** Drags each control that has a handle, and taps the deck for what is left. */
async function setControls(page, step, from, to) {
  const { controls } = step;
  for (const [i, control] of controls.entries()) {
    if (from[i] === to[i]) continue;
    const placeAmong = (isAlike) => controls.filter(isAlike).indexOf(control);
    if (!control.range) {
      const choice = page.getByTestId("step-switch").nth(placeAmong(({ range }) => !range));
      await (
        control.among ? choice.getByRole("radio").nth(control.among.indexOf(to[i])) : choice
      ).tap();
      continue;
    }
    const view = await boardView(page);
    const ends = [i, i + 1].map((count) => {
      const scheme = withValues(step, [...to.slice(0, count), ...from.slice(count)]);
      return gripsOf(controls, scheme, view).find(({ indices }) => indices.includes(i))?.point;
    });
    if (ends[0]) await dragOnBoard(page, ...ends);
    const isRanged = ({ range }) => range;
    if (controls.filter(isRanged).length > 1)
      await radio(page, "What to adjust", placeAmong(isRanged)).tap();
    await nudgeTo(page, controlField(control, step.scheme), to[i]);
  }
}

const typed = (value, { value: formula }, step) =>
  formatNumber(value / shownUnit(unitOf(formula, step.scheme.elements)).size);

const ENTER = {
  choose: (page, { options }, { choice }) =>
    radio(
      page,
      "Your answer",
      options.findIndex(({ id }) => id === choice),
    ).tap(),
  reach: (page, step, { values }) => setControls(page, step, valuesOf(step), values),
  number: (page, step, { value }) => page.getByRole("textbox").fill(typed(value, step, step)),
  async table(page, step, { rows }) {
    for (const [i, { values }] of Array.isArray(step.rows) ? [] : rows.entries()) {
      await setControls(page, step, rows[i - 1]?.values ?? valuesOf(step), values);
      await mainButton(page).tap();
    }
    const texts = rows.flatMap(({ cells }) =>
      step.columns.flatMap((column, i) => (column.isAsked ? typed(cells[i], column, step) : [])),
    );
    for (const [i, text] of texts.entries()) await page.getByRole("textbox").nth(i).fill(text);
  },
  async draw(page, step, { parts }) {
    for (const [i, points] of parts.entries()) {
      const { start } = sketchOf(step).targets[i];
      if (start) await dragOnBoard(page, start, points[0]);
      for (const point of points.slice(start ? 1 : 0)) await tapBoard(page, point);
    }
  },
};

/** Enters an answer to a step that has just begun, without checking it. */
export const enterAnswer = (page, step, answer) => ENTER[step.kind](page, step, answer);

/** Gives each step its right answer, and awaits `visit(name)` before and after. */
export async function takeSteps(page, steps, visit = () => {}) {
  for (const [i, step] of steps.entries()) {
    await expect(page.getByTestId(`step-${step.id}`)).toBeVisible();
    await visit(`${i + 1}-asked`);
    await enterAnswer(page, step, await rightAnswer(step));
    await mainButton(page).tap();
    await expect(outcome(page).getByRole("heading").first(), step.id).toHaveText(
      /That’s right|As you predicted/,
    );
    await visit(`${i + 1}-done`);
    await mainButton(page).tap();
  }
}
