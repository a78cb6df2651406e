import { findLesson, units } from "../../app/content/course/index.js";
import { practiceRound } from "../../app/utils/course/practice.js";
import { wrongAnswers } from "../../modules/steps/judge.js";
import { board, centreOf, rayPaths, touchDrag } from "./support/board.js";
import { storageDump } from "./support/library.js";
import { SCREENS } from "./support/screens.js";
import { enterAnswer, mainButton, outcome, takeSteps } from "./support/steps.js";
import { button, expect, openTab, test } from "./support/test.js";

const { steps } = findLesson("law-of-reflection");

async function openStep(page, number) {
  await page.goto("?page=course/law-of-reflection");
  await button(page, "Steps").click();
  await page.getByRole("button", { name: `Step ${number}:` }).click();
}

test("a newcomer moves light with one tap and a drag", async ({ page }) => {
  await page.goto("./");
  await button(page, "Start here").tap();
  const ruler = page.getByRole("slider");
  const before = await ruler.getAttribute("aria-valuetext");
  const { x, y } = await centreOf(board(page));
  await touchDrag(page, { x, y }, { x: x - 40, y: y + 30 });
  await expect(ruler).not.toHaveAttribute("aria-valuetext", before);
});

test("misses lead to Show me, and progress lasts until it is reset", async ({ page }) => {
  await page.goto("?page=course/law-of-reflection");
  await button(page, "Check").tap();
  await expect(outcome(page)).toContainText("The light passes above the target");
  for (const name of ["Try again", "Check", "Show me", "Continue", "Back"])
    await button(page, name).tap();
  await expect(page.getByTestId("course-card")).toContainText("Law of reflection");

  await page.reload();
  await button(page, "Continue").tap();
  await expect(page.getByRole("progressbar", { name: "Step 2 of 7" })).toBeVisible();
  await expect(page).toHaveURL(/page=course\/law-of-reflection$/);

  await button(page, "Back").tap();
  await openTab(page, "Settings");
  for (const name of ["Reset progress", "Reset"]) await button(page, name).tap();
  await openTab(page, "Examples");
  await expect(button(page, "Start here")).toBeVisible();
});

test("a prediction is made in the dark, and then stands beside what happens", async ({ page }) => {
  await openStep(page, 5);
  await enterAnswer(page, steps[4], { value: 25 });
  expect(await rayPaths(page)).toEqual([]);
  await mainButton(page).tap();
  await expect(outcome(page)).toContainText("Your prediction25°What happens65°");
  await expect.poll(() => rayPaths(page)).not.toEqual([]);
  await expect(mainButton(page)).toHaveText("Continue");
});

test("a search of the examples leads to the lesson too", async ({ page }) => {
  await page.goto("./");
  await page.getByRole("textbox").fill("snell");
  await page.getByRole("button", { name: /^Snell’s law\. / }).tap();
  await expect(page).toHaveURL(/page=course\/snells-law$/);
});

test("practice goes on after a reload, which gives no second first try", async ({ page }) => {
  const problems = practiceRound(
    units.find(({ id }) => id === "diffraction"),
    7,
  );
  const stored = async () => (await storageDump(page))["sundog:rounds"];
  await page.goto("?page=practice/diffraction/7");
  await takeSteps(page, problems.slice(0, 3));
  const [{ answer }] = await wrongAnswers(problems[3]);
  await enterAnswer(page, problems[3], answer);
  await mainButton(page).tap();
  await expect.poll(stored).toContain("false");

  await page.reload();
  await takeSteps(page, problems.slice(3));
  await expect(page.getByText("4 of 5 right at the first try")).toBeVisible();
  await expect.poll(stored).toBe("{}");
});

test("the syllabus filter leaves out the other lessons", async ({ page }) => {
  await page.goto("?page=course");
  const lesson = page.getByRole("button", { name: /^Law of reflection/ });
  await expect(lesson).toBeAttached();
  await page.getByRole("radio", { name: "A level" }).tap();
  await expect(lesson).not.toBeAttached();
});

test.describe("with a keyboard", () => {
  test.use(SCREENS.desktop);

  test("a step is adjusted, and the next one drawn", async ({ page }) => {
    const press = async (...keys) => {
      for (const key of keys) await page.keyboard.press(key);
    };
    await page.goto("?page=course/law-of-reflection");
    await page.getByRole("slider").focus();
    await press("PageUp", "PageUp", "PageUp", "Tab", "Tab", "Enter");
    await expect(outcome(page)).toContainText("That’s right");
    await press("Enter");

    await expect(page.getByTestId("step-normal")).toBeFocused();
    await press("Shift+ArrowUp", "ArrowLeft", "ArrowLeft", "n");
    await mainButton(page).press("Enter");
    await expect(outcome(page)).toContainText("The normal is not light");
  });
});
