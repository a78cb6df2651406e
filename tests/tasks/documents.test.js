import assert from "node:assert/strict";
import { test } from "node:test";

import {
  gatherBackup,
  resetProgress,
  restoreBackup,
} from "../../app/store/persistence/allThings.js";
import {
  changeAnswers,
  deleteTask,
  keepTask,
  savedClasses,
  savedTasks,
  selectWork,
  workBegun,
} from "../../app/store/taskStores.js";
import { openQuestions } from "../../app/utils/tasks/openQuestions.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { seededRandom, withValueAt } from "../../modules/basics/index.js";
import { importText } from "../../modules/importers/index.js";
import { LIMITS } from "../../modules/scheme/index.js";
import { findClasswork, markAnswers } from "../../modules/tasks/index.js";
import { say } from "../../modules/text/index.js";
import { readFixture } from "../support/fixtures.js";
import { launchStore } from "../support/launchStore.js";
import { linkTo } from "./support/tasks.js";

const read = (data) =>
  findClasswork([{ text: typeof data === "string" ? data : JSON.stringify(data) }])[0];

const { task } = read(readFixture("version-2-task.json"));
const { answer } = read(readFixture("version-2-answer-link.txt"));

test("a task and an answer of version 2 still open, with the same marks", async () => {
  const { questions } = openQuestions(task, answer.variant);
  const [{ name, marks }] = await markAnswers({ task, answers: [answer] });
  assert.equal(name, "Zoë");
  assert.deepEqual(Object.fromEntries(questions.map(({ kind }, i) => [kind, marks[i].isRight])), {
    choose: false,
    draw: true,
    number: true,
    table: true,
    reach: true,
    route: true,
  });
});

test("Import hands tasks and answers on", async () => {
  for (const text of [JSON.stringify(task), `For Monday: ${linkTo(task)}.`, linkTo(answer)]) {
    const { format, texts } = await importText(text);
    assert.deepEqual([format, texts[0].text], ["classwork", text]);
  }
});

test("each limit has its own refusal, and a name is one plain line", () => {
  const deep = `${"[".repeat(50_000)}${"]".repeat(50_000)}`;
  const refusals = [
    [{ ...task, schemaVersion: 3 }, /newer version/],
    [{ ...task, id: "../a" }, /damaged, at “id”/],
    [{ ...task, questions: Array(LIMITS.taskQuestions + 1).fill({}) }, /at “questions”/],
    [{ ...task, title: "x".repeat(LIMITS.taskBytes) }, /too large/],
    [{ ...answer, name: " " }, /at “name”/],
    [{ ...answer, answers: { a: "x".repeat(LIMITS.answerBytes) } }, /limit is 20 KB/],
    [JSON.stringify({ ...answer, answers: { a: 0 } }).replace('"a":0', `"a":${deep}`), /too large/],
  ];
  for (const [data, words] of refusals) assert.match(say(read(data).problem), words);
  assert.match(say(openQuestions({ lesson: "of-the-future" }).problem), /Update the app/);
  assert.equal(read({ ...answer, name: " Ada\n\u202eKing\t" }).answer.name, "Ada King");
});

test("a damaged task or answer is refused in words, or else marked", async () => {
  const random = seededRandom(23);
  const junk = [
    null,
    undefined,
    true,
    -1,
    0,
    1e300,
    "",
    "e01",
    "route",
    "constructor",
    [],
    [[]],
    {},
    { key: "a:b" },
  ];
  function damaged(data) {
    const path = [];
    for (
      let part = data;
      part && typeof part === "object" && (path.length < 2 || random.chance(0.8));
      part = part[path.at(-1)]
    ) {
      const keys = Object.keys(part);
      if (keys.length === 0) break;
      const nested = keys.filter((key) => typeof part[key] === "object");
      path.push(random.pick(nested.length > 0 && random.chance(0.7) ? nested : keys));
    }
    return withValueAt(data, path, random.pick(junk));
  }
  const outcomes = { refused: 0, marked: 0 };
  for (let i = 0; i < Number(process.env.SEEDS ?? 200); i++) {
    const [first, second] =
      i % 2 ? [read(damaged(task)), { answer }] : [{ task }, read(damaged(answer))];
    const problem =
      first.problem ?? second.problem ?? openQuestions(first.task, second.answer.variant).problem;
    if (problem) assert.match(say(problem), /\w+ \w+/);
    else
      assert.ok((await markAnswers({ task: first.task, answers: [second.answer] }))[0].score <= 6);
    outcomes[problem ? "refused" : "marked"]++;
  }
  assert.ok(outcomes.refused > 40 && outcomes.marked > 40, JSON.stringify(outcomes));
});

const answersIn = (app) =>
  savedClasses.contentOf(savedClasses.selectEntries(app.getState())[task.id]).item.answers;

test("tasks, answers and a pupil’s work are backed up, merged and deleted", async (t) => {
  const disk = createMemoryStorage();
  const [laptop, phone] = [await launchStore(t, createMemoryStorage()), await launchStore(t, disk)];
  await laptop.dispatch(keepTask(task, { isOwn: true }));
  await laptop.dispatch(changeAnswers(task.id, () => [answer, { ...answer, name: "Ben" }]));
  laptop.dispatch(workBegun({ id: task.id, variant: 2 }));
  await phone.dispatch(keepTask(task, { isOwn: false }));
  await phone.dispatch(changeAnswers(task.id, () => [{ ...answer, name: "Ada" }, answer]));

  const { contents } = await laptop.dispatch(gatherBackup());
  await phone.dispatch(restoreBackup(JSON.parse(JSON.stringify(contents))));
  await phone.dispatch(resetProgress());
  assert.deepEqual(
    answersIn(phone).map(({ name }) => name),
    ["Ada", "Zoë", "Ben"],
  );
  assert.equal(savedTasks.selectEntries(phone.getState())[task.id].isOwn, true);
  assert.equal(selectWork(phone.getState())[task.id].variant, 2);

  await phone.dispatch(deleteTask(task.id));
  await phone.settle();
  assert.doesNotMatch([...disk.records].join(), new RegExp(`${task.id}|Zoë`));
});

test("answers past a class’s limit are refused, and the others stay", async (t) => {
  const app = await launchStore(t, createMemoryStorage());
  await app.dispatch(changeAnswers(task.id, () => [answer]));
  await assert.rejects(
    app.dispatch(changeAnswers(task.id, () => Array(LIMITS.classAnswers + 1).fill(answer))),
    /at most 500 answers/,
  );
  assert.deepEqual(answersIn(app), [answer]);
});
