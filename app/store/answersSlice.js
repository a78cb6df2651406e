import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { storedRecord } from "./persistence/storedRecord.js";

const POSE = v.object({ id: v.string(), x: v.number(), y: v.number(), angleDeg: v.number() });

const ANSWER = v.object({
  poses: v.optional(v.array(POSE)),
  guess: v.optional(v.array(v.strictTuple([v.number(), v.number()]))),
  hintsShown: v.optional(v.number()),
  playedAt: v.optional(v.string()),
});

/** What the player left on each puzzle's board, finished or not, by the puzzle's id. */
const answersSlice = createSlice({
  name: "answers",
  initialState: {},
  reducers: {
    answerKept(answers, { payload: { puzzleId, answer } }) {
      answers[puzzleId] = { ...answers[puzzleId], ...answer };
    },
  },
});

export const { answerKept } = answersSlice.actions;

export const storedAnswers = storedRecord({
  slice: answersSlice,
  schemaOf: () => ANSWER,
  isProgress: true,
});
