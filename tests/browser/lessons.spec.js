// Takes lessons by touch on a small phone. LESSONS names the lessons, practicals, or units for their
// practice, with commas between them. SHOTS names a folder for a picture of each step.
import { findLesson, units } from "../../app/content/course/index.js";
import { MOTION } from "../../app/theme.js";
import { practiceRound } from "../../app/utils/course/practice.js";
import { board } from "./support/board.js";
import { SCREENS } from "./support/screens.js";
import { mainButton, takeSteps } from "./support/steps.js";
import { expect, test } from "./support/test.js";

const LESSONS = process.env.LESSONS ?? "law-of-reflection,real-images";
const SCREEN = process.env.SCREEN ?? "smallPhone";
const SHOTS = process.env.SHOTS;
const SEED = 7;

test.use({ ...SCREENS[SCREEN], hasTouch: true });

function playOf(id) {
  const lesson = findLesson(id);
  if (lesson)
    return {
      address: `course/${id}`,
      steps: lesson.steps,
      ending: /^(Lesson|Practical) complete$/,
    };
  const steps = practiceRound(
    units.find((unit) => unit.id === id),
    SEED,
  );
  return { address: `practice/${id}/${SEED}`, steps, ending: "5 of 5 right at the first try" };
}

for (const id of LESSONS.split(",")) {
  test(`${id} is finished by touch, with the board always in view`, async ({ page }) => {
    const { address, steps, ending } = playOf(id);
    async function shoot(name) {
      if (!SHOTS) return;
      await page.waitForTimeout(name.endsWith("done") ? MOTION.flightMs : MOTION.dissolveMs);
      await page.screenshot({ path: `${SHOTS}/${id}-${name}.png` });
    }
    await page.goto(`?page=${address}`);
    await takeSteps(page, steps, async (name) => {
      await shoot(name);
      for (const part of [board(page), mainButton(page)])
        await expect(part).toBeInViewport({ ratio: 0.99 });
    });
    await expect(page.getByRole("heading", { name: ending })).toBeVisible();
    await shoot("end");
  });
}
