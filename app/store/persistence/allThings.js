// What is done to all stored things at once.
import { createAction } from "@reduxjs/toolkit";

import { sumOf } from "../../../modules/basics/index.js";
import { phrase, PhrasedError } from "../../../modules/text/index.js";

export const progressReset = createAction("progressReset");

/** The stored things, once the store holds all of them. */
async function loadedThings(getState, { things, persistence }) {
  const { records, collections } = things;
  const missing = () => collections.filter((each) => each.selectStatus(getState()) !== "ready");
  await Promise.all(missing().map(persistence.load));
  if (missing().length > 0) throw new PhrasedError(phrase("library:problems.storageUnreadable"));
  return [...records, ...collections];
}

/** Each stored thing's part of a backup by its name, and how many items were `unreadable`. */
export const gatherBackup = () => async (_, getState, services) => {
  const things = await loadedThings(getState, services);
  const parts = await Promise.all(things.map((thing) => thing.backUp(getState())));
  return {
    contents: Object.fromEntries(things.map(({ name }, i) => [name, parts[i].data])),
    unreadable: sumOf(parts, ({ unreadable }) => unreadable),
  };
};

/** Merges a backup into what is here, all of it or none. It gives each thing's report by name. */
export const restoreBackup = (contents) => async (_, getState, services) => {
  const { persistence } = services;
  const things = await loadedThings(getState, services);
  await persistence.writeRecords();
  const plans = [];
  for (const { name, planRestore } of things.filter((thing) => thing.name in contents)) {
    plans.push({ name, ...(await planRestore(contents[name], { state: getState(), services })) });
  }
  await persistence.update(
    plans.flatMap(({ keys }) => keys),
    (texts) => Object.assign({}, ...plans.map(({ decide }) => decide(texts))),
  );
  return Object.fromEntries(plans.map(({ name, report }) => [name, report]));
};

export const resetProgress =
  () =>
  async (dispatch, _, { persistence }) => {
    dispatch(progressReset());
    await persistence.writeRecords();
  };
