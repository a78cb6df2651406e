// Two tabs do what users do, in random orders, beside a model of what should follow. Every edit
// moves an element to an x that was never used before, so an x names one piece of work.
import assert from "node:assert/strict";
import { test } from "node:test";

import { selectScheme } from "../../app/store/editorSlice.js";
import { deleteScheme, renameScheme } from "../../app/store/library/changes.js";
import * as commands from "../../app/store/openScheme/commands.js";
import { unsavedWork } from "../../app/store/openScheme/draftsSlice.js";
import { selectHasChanges, selectIsSaved } from "../../app/store/openScheme/selectors.js";
import { createMemoryStorage } from "../../dev/memoryStorage.js";
import { seededRandom } from "../../modules/basics/index.js";
import { createScheme } from "../../modules/scheme/index.js";
import { launchStore } from "../support/launchStore.js";

const SEEDS = 30;
const STEPS = 100;
const PAUSE_MS = 400;

/** Work is `{id, x, from}`, where `from` is the x that it was opened or last saved with. */
const isChanged = (work) => Boolean(work) && work.x !== work.from;
const openIn = ({ app }) => selectScheme(app.getState());

async function createWorld(t, { pick }) {
  const [disk, local] = [createMemoryStorage(), new Map()];
  const launch = (windowId) => launchStore(t, disk.inAnotherTab(), { windowId, local });
  const tabs = [{ app: await launch() }, { app: await launch() }];
  const saved = new Map();
  const leftUnsaved = new Map();
  let lastX = 0;

  const windowIds = () => tabs.map(({ app }) => app.windowId);
  const offeredIn = ({ app }) => unsavedWork(app.getState().drafts, windowIds());
  const showing = (id) => tabs.filter(({ work }) => work?.id === id && !isChanged(work));

  async function save(tab) {
    if (!tab.work) return;
    const { id, x, from } = tab.work;
    const old = saved.get(id);
    const { isCopy, name } = await tab.app.save();
    assert.equal(isCopy, Boolean(old) && old.x !== from);
    const work = { id: isCopy ? openIn(tab).id : id, x, from: x };
    saved.set(work.id, { x, name: old && !isCopy ? old.name : name });
    for (const each of [tab, ...showing(work.id)]) each.work = work;
  }

  /** Dispatches `command(mayLeave)`, answers its question, and says whether it went ahead. */
  async function leaving(tab, command, times = 1) {
    const answer = isChanged(tab.work) ? pick(["save", "discard", "cancel"]) : null;
    let questions = 0;
    async function mayLeave() {
      questions += 1;
      if (answer === "save") await save(tab);
      if (answer === "discard") tab.work = null;
      return answer !== "cancel";
    }
    await Promise.all(Array.from({ length: times }, () => tab.app.dispatch(command(mayLeave))));
    assert.equal(questions, answer ? 1 : 0, "one question for changes, and none without");
    return answer !== "cancel";
  }

  async function open(tab, scheme, isSaved) {
    const command = (mayLeave) => commands.openScheme(scheme, { saved: isSaved, mayLeave });
    if (!scheme || !(await leaving(tab, command))) return;
    const { x } = isSaved ? saved.get(scheme.id) : scheme.elements[0];
    tab.work = { id: openIn(tab).id, x, from: x };
  }

  const back = (mayLeave) => commands.leaveOpenScheme(mayLeave, () => {});

  function edit(tab) {
    if (!tab.work) return;
    tab.work = { ...tab.work, x: ++lastX };
    tab.app.moveFirstElementTo(lastX);
  }

  const steps = {
    save,
    edit,
    editAgain: edit,
    pause: () => t.mock.timers.tick(PAUSE_MS),
    open: (tab) => open(tab, pick(tab.app.schemes()), true),
    link: (tab) => open(tab, createScheme({ elements: [{ id: "a", kind: "lens", x: ++lastX }] })),
    back: (tab) => leaving(tab, back),
    backTwice: (tab) => leaving(tab, back, 2),
    async rename({ app }) {
      const [entry, name] = [pick(app.entries()), `Bench ${++lastX}`];
      if (!entry) return;
      await app.dispatch(renameScheme(entry.id, name));
      saved.get(entry.id).name = name;
    },
    async delete({ app }) {
      const entry = pick(app.entries());
      if (!entry) return;
      await app.dispatch(deleteScheme(entry));
      saved.delete(entry.id);
      for (const each of showing(entry.id)) each.work = null;
    },
    async reload(tab) {
      tab.app.close();
      tab.app = await launch(tab.app.windowId);
    },
    async kill(tab) {
      if (isChanged(tab.work)) {
        t.mock.timers.tick(PAUSE_MS);
        await tab.app.settle();
        leftUnsaved.set(tab.app.windowId, tab.work);
      }
      tab.app.kill();
      Object.assign(tab, { app: await launch(), work: null });
    },
    async restore(tab) {
      const draft = pick(offeredIn(tab));
      const command = (mayLeave) => commands.resumeDraft(draft, { mayLeave });
      if (!draft || !(await leaving(tab, command))) return;
      tab.work = leftUnsaved.get(draft.windowId);
      leftUnsaved.delete(draft.windowId);
    },
    discard(tab) {
      const draft = pick(offeredIn(tab));
      if (!draft) return;
      tab.app.dispatch(commands.discardDraft(draft));
      leftUnsaved.delete(draft.windowId);
    },
  };

  function check(tab) {
    const { app, work } = tab;
    const listed = app.schemes().map(({ id, name, elements }) => [id, { x: elements[0].x, name }]);
    assert.deepEqual(new Map(listed), saved);
    assert.deepEqual(
      new Set(offeredIn(tab).map(({ scheme }) => scheme.elements[0].x)),
      new Set([...leftUnsaved.values()].map(({ x }) => x)),
    );
    assert.equal(openIn(tab)?.elements[0].x, work?.x);
    assert.equal(selectHasChanges(app.getState()), isChanged(work));
    assert.equal(selectIsSaved(app.getState()), Boolean(work) && saved.get(work.id)?.x === work.x);
  }

  return async function takeStep(trail) {
    const [name, tab] = [pick(Object.keys(steps)), pick(tabs)];
    trail.push(`${name} ${tabs.indexOf(tab)}`);
    t.mock.timers.tick(10);
    await steps[name](tab);
    for (const { app } of tabs) await app.settle();
    tabs.forEach(check);
  };
}

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`no work vanishes, nothing deleted returns, and no question is idle (seed ${seed})`, async (t) => {
    t.mock.timers.enable({ apis: ["setTimeout", "Date"], now: Date.UTC(2027, 0, 1) });
    const takeStep = await createWorld(t, seededRandom(seed));
    const trail = [];
    try {
      while (trail.length < STEPS) await takeStep(trail);
    } catch (error) {
      t.diagnostic(trail.join(", "));
      throw error;
    }
  });
}
