import { findLesson } from "../../app/content/course/index.js";
import { findLinks } from "../../modules/scheme/index.js";
import { rightAnswer } from "../../modules/steps/index.js";
import { questionsOf, variationOf } from "../../modules/tasks/index.js";
import { BLOCK, chatOf, classOf } from "../tasks/support/tasks.js";
import { expectAccessible } from "./support/accessibility.js";
import { openScheme } from "./support/editor.js";
import { downloadFrom } from "./support/library.js";
import { scanScreen } from "./support/qrCode.js";
import { enterAnswer, mainButton, takeSteps } from "./support/steps.js";
import { button, expect, test } from "./support/test.js";

const tap = (page, role, name) => page.getByRole(role, { name }).tap();

async function scanQrCode(page) {
  await tap(page, "button", "QR code");
  await expect.poll(() => scanScreen(page)).toBeTruthy();
  const link = await scanScreen(page);
  await button(page, "Close").tap();
  return link;
}

test("a task goes from a scheme to a pupil, and the answers come back marked", async ({
  browser,
  page,
}) => {
  await openScheme(page, BLOCK);
  await button(page, "Share").tap();
  await tap(page, "button", "Set as a task");
  await tap(
    page.getByRole("group", { name: "Vary between pupils" }),
    "checkbox",
    "Angle of incidence",
  );
  await expect(page.getByText("9 values, from 33° to 57°.")).toBeVisible();
  await tap(page, "switch", "Edit the words: Find the angle of refraction");
  await page.getByRole("textbox", { name: "Words of the question" }).fill("Use <Snell’s> law.");
  await expectAccessible(page, "setting a task");
  await button(page, "Try it").tap();
  await tap(page, "radio", "It goes straight on");
  await button(page, "Questions and hand in").tap();
  await expect(page.getByText(/Right answer: A\. It refracts towards the normal/)).toBeVisible();
  await button(page, "Back to the task").tap();
  await button(page, "Set task").tap();
  await expect(page.getByText(/^Tasks are for practice/)).toBeVisible();
  const taskLink = await scanQrCode(page);
  const [{ data: task }] = findLinks(taskLink);

  const pupil = await browser.newPage();
  await pupil.goto(taskLink);
  const given = await pupil.getByRole("group", { name: "Angle of incidence" }).textContent();
  const questions = questionsOf(task, variationOf(task).values.indexOf(parseFloat(given)));
  for (const [i, question] of questions.entries()) {
    if (i === 1)
      for (const name of ["Back", "Your latest task"])
        await tap(pupil, "button", new RegExp(`${name}$`));
    if (i === 2) await pupil.reload();
    await expect(pupil.getByText(question.prompt)).toBeVisible();
    await enterAnswer(pupil, question, await rightAnswer(question));
    await mainButton(pupil).tap();
  }
  await expect(pupil.getByText("Use <Snell’s> law.")).toBeVisible();
  await pupil.getByRole("textbox", { name: "Your name" }).fill("=Ada");
  const answerLink = await scanQrCode(pupil);
  await pupil.close();

  await button(page, "Paste answers").tap();
  const messages = [
    `Ben: ${answerLink.slice(0, -30)}`,
    answerLink,
    answerLink,
    chatOf(await classOf(task, 199)),
  ];
  await page.getByRole("textbox", { name: /^Paste whole messages/ }).fill(messages.join("\n"));
  await button(page, "Add answers").tap();
  await expect(page.getByText("200 answers added")).toBeVisible();
  await expect(button(page, "=Ada: 3 of 3 right")).toBeVisible();
  await expect(page.getByText(/after “Ben:”: This link is damaged/)).toBeVisible();
  await expect(page.getByText(/from =Ada is here already/)).toBeVisible();

  await page.reload();
  await tap(page, "radio", "By question");
  await expect(
    page.getByRole("img", { name: /^The drawings of \d+ pupils/ }).locator("svg"),
  ).toBeVisible();
  await expectAccessible(page, "a class’s answers");
  const { text } = await downloadFrom(button(page, "CSV"));
  expect(text.trim().split("\r\n")).toHaveLength(201);
  expect(text).toContain(`'=Ada,3,3,${parseFloat(given)},`);
  await button(page, "Delete all answers").tap();
  await button(page, "Delete").tap();
  await expect(page.getByText("No answers yet")).toBeVisible();
});

test("a lesson that is set as a task tells no result early, and counts in the course", async ({
  page,
}) => {
  const { steps } = findLesson("half-a-lens");
  await page.goto("?page=new-task/lesson/half-a-lens");
  await button(page, "Set task").tap();
  await page.goto(await scanQrCode(page));
  await button(page, "Questions and hand in").tap();
  await expect(button(page, "Question 3 · Not answered")).toBeVisible();
  await tap(page, "button", "Question 1");
  await takeSteps(page, steps);
  await expect(page.getByText("Remember")).toBeVisible();
  await button(page, "Back").tap();
  await page.goto("?page=course");
  await expect(page.getByRole("button", { name: /^Half a lens, done/ })).toBeVisible();
});

test("a drawing that a lesson showed cannot be copied for a mark", async ({ page }) => {
  await page.goto("?page=new-task/lesson/law-of-reflection");
  for (const name of ["Try it", "Check", "Try again", "Check", "Show me", "Continue"])
    await button(page, name).tap();
  await tap(page, "switch", /^(Hint|Help)$/);
  for (const name of ["Show the answer without drawing", "Continue", "Questions and hand in"])
    await button(page, name).tap();

  await tap(page, "button", "Question 2");
  const [, drawing] = findLesson("law-of-reflection").steps;
  await enterAnswer(page, drawing, await rightAnswer(drawing));
  for (const name of ["Check", "Continue", "Questions and hand in"]) await button(page, name).tap();
  await expect(page.getByRole("button", { name: "Question 2 · Not right" })).toContainText(
    "The pupil asked to see the answer.",
  );
});

test("a teacher's own questions on unsaved work outlast a reload, until they are deleted", async ({
  page,
}) => {
  await openScheme(page, BLOCK);
  await button(page, "Share").tap();
  await tap(page, "button", "Set as a task");
  const field = (name) => page.getByRole("textbox", { name });
  for (const question of ["Which is denser?", "Where is light slower?"]) {
    await page.getByRole("checkbox", { name: "Write your own question" }).last().tap();
    await field("Question").last().fill(question);
    await field("Right answer").last().fill("Glass");
    await field("Wrong answers").last().fill("Air");
  }
  await button(page, "Try it").tap();
  await button(page, "Skip this question").tap();
  await expect(page.getByText("Question 2 of 5")).toBeVisible();

  await page.reload();
  await expect(field("Question").last()).toHaveValue("Where is light slower?");
  await expect(field("Right answer")).toHaveCount(2);
  for (const name of ["Start again", "Delete"]) await button(page, name).tap();
  await expect(field("Question")).toHaveCount(0);
});
