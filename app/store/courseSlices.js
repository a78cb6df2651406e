import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { storedRecord } from "./persistence/storedRecord.js";

const LESSON = v.object({
  doneSteps: v.array(v.string()),
  isDone: v.boolean(),
  playedAt: v.string(),
});

const COUNT = v.pipe(v.number(), v.integer(), v.minValue(0));

const ROUND = v.object({
  seed: v.number(),
  syllabus: v.string(),
  firstTries: v.array(v.boolean()),
  index: COUNT,
});

const mergeLessons = (ours, theirs) => ({
  doneSteps: [...new Set([...ours.doneSteps, ...theirs.doneSteps])],
  isDone: ours.isDone || theirs.isDone,
  playedAt: ours.playedAt > theirs.playedAt ? ours.playedAt : theirs.playedAt,
});

/** A record for each lesson or practical that has been begun, by its id. */
const lessonsSlice = createSlice({
  name: "lessons",
  initialState: {},
  reducers: {
    stepDone(records, { payload: { lessonId, stepId, stepIds, at } }) {
      const latest = { doneSteps: [stepId], isDone: false, playedAt: at };
      const record = mergeLessons(records[lessonId] ?? latest, latest);
      record.isDone ||= stepIds.every((id) => record.doneSteps.includes(id));
      records[lessonId] = record;
    },
  },
});

/** The most problems of one round that were right at the first try, by the unit's id. */
const practiceSlice = createSlice({
  name: "practice",
  initialState: {},
  reducers: {
    roundDone(best, { payload: { unitId, score } }) {
      best[unitId] = Math.max(best[unitId] ?? 0, score);
    },
  },
});

/** Each unit's unfinished round: which first tries were right, and the `index` of the problem to do. */
const roundsSlice = createSlice({
  name: "rounds",
  initialState: {},
  reducers: {
    roundKept: (rounds, { payload: { unitId, ...round } }) => void (rounds[unitId] = round),
  },
  extraReducers: (builder) =>
    builder.addCase(practiceSlice.actions.roundDone, (rounds, { payload }) => {
      delete rounds[payload.unitId];
    }),
});

export const { stepDone } = lessonsSlice.actions;
export const { roundDone } = practiceSlice.actions;
export const { roundKept } = roundsSlice.actions;
export const selectLessons = lessonsSlice.selectSlice;
export const selectPractice = practiceSlice.selectSlice;
export const selectRounds = roundsSlice.selectSlice;

export const storedLessons = storedRecord({
  slice: lessonsSlice,
  schemaOf: () => LESSON,
  merge: mergeLessons,
  isProgress: true,
});

export const storedPractice = storedRecord({
  slice: practiceSlice,
  schemaOf: () => COUNT,
  merge: Math.max,
  isProgress: true,
});

export const storedRounds = storedRecord({
  slice: roundsSlice,
  schemaOf: () => ROUND,
  isProgress: true,
});
