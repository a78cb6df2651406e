import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { isRecord, sameData } from "../../modules/basics/index.js";
import {
  fitsOneClass,
  readClassAnswers,
  readTaskOutline,
  VARIANT,
} from "../../modules/scheme/index.js";
import { PhrasedError } from "../../modules/text/index.js";
import { storedCollection } from "./persistence/storedCollection.js";
import { storedRecord } from "./persistence/storedRecord.js";

const summarize = ({ task, isOwn, savedAt }) => ({
  title: typeof task?.title === "string" ? task.title : "",
  isOwn: isOwn === true,
  savedAt: Number.isFinite(savedAt) ? savedAt : 0,
});

/** Tasks that were set here, which `isOwn`, and those that were opened here. A task never changes. */
export const savedTasks = storedCollection({
  name: "tasks",
  key: "task",
  read(data) {
    const task = readTaskOutline(data?.task);
    const { isOwn, savedAt } = summarize(data);
    return { item: { id: task.id, task, isOwn, savedAt } };
  },
  summarize,
  merge: (ours, theirs) => (theirs.isOwn && !ours.isOwn ? theirs : ours),
});

export const keepTask = (task, { isOwn }) => savedTasks.put([{ task, isOwn, savedAt: Date.now() }]);

/** What has been handed in, under the id of its task. */
export const savedClasses = storedCollection({
  name: "classes",
  key: "class",
  read: (data) => ({ item: { id: data?.id, answers: readClassAnswers(data?.answers) } }),
  summarize: ({ answers }) => ({ count: Array.isArray(answers) ? answers.length : 0 }),
  merge(ours, theirs) {
    const added = theirs.answers.filter((it) => !ours.answers.some((own) => sameData(own, it)));
    const answers = [...ours.answers, ...added];
    if (added.length === 0) return ours;
    return fitsOneClass(answers) ? { ...ours, answers } : null;
  },
});

/** Stores what `update(answers)` makes of a task's answers, as they are on disk. */
export const changeAnswers = (id, update) =>
  savedClasses.change(id, (entry) => {
    const { item, problem } = entry ? savedClasses.contentOf(entry) : { item: { answers: [] } };
    if (problem) throw new PhrasedError(problem);
    return { id, answers: update(item.answers) };
  });

/** A pupil's own `{name, variant, answers}`, by the id of the task. */
const workSlice = createSlice({
  name: "taskWork",
  initialState: {},
  reducers: {
    workBegun: (all, { payload: { id, variant } }) =>
      void (all[id] ??= { name: "", variant, answers: {} }),
    workNamed: (all, { payload: { id, name } }) => void (all[id].name = name),
    workAnswered(all, { payload: { id, questionId, answer } }) {
      if (!all[id]) return;
      if (answer) all[id].answers[questionId] = answer;
      else delete all[id].answers[questionId];
    },
    workRemoved: (all, { payload: id }) => void delete all[id],
  },
});

export const { workAnswered, workBegun, workNamed, workRemoved } = workSlice.actions;
export const selectWork = workSlice.selectSlice;

export const storedWork = storedRecord({
  slice: workSlice,
  schemaOf: () => v.object({ name: v.string(), variant: VARIANT, answers: v.custom(isRecord) }),
  merge: (ours, theirs) =>
    ours.variant === theirs.variant
      ? { ...ours, answers: { ...theirs.answers, ...ours.answers } }
      : ours,
});

export const deleteTask = (id) => async (dispatch) => {
  await dispatch(savedClasses.remove([id]));
  await dispatch(savedTasks.remove([id]));
  dispatch(workRemoved(id));
};
