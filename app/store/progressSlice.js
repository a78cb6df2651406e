import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { MOST_STARS, recordAttempt } from "../../modules/puzzles/index.js";
import { storedRecord } from "./persistence/storedRecord.js";

const COUNT = v.pipe(v.number(), v.integer(), v.minValue(0));

const PROGRESS_RECORD = v.object({
  puzzleId: v.string(),
  state: v.picklist(["locked", "open", "solved"]),
  // Named only in a function, so that a newcomer's launch does not run the puzzles' code.
  stars: v.pipe(
    COUNT,
    v.check((stars) => stars <= MOST_STARS),
  ),
  attempts: COUNT,
  bestDeviationMm: v.nullable(v.number()),
  solvedAt: v.nullable(v.string()),
});

/** The better of everything, for a puzzle that was played in two tabs or on two devices. */
export function mergeRecords(ours, theirs) {
  const deviations = [ours.bestDeviationMm, theirs.bestDeviationMm].filter((mm) => mm !== null);
  return {
    ...(theirs.stars > ours.stars ? theirs : ours),
    attempts: Math.max(ours.attempts, theirs.attempts),
    bestDeviationMm: deviations.length > 0 ? Math.min(...deviations) : null,
  };
}

/** A record for each puzzle that has been tried, by its id. */
const progressSlice = createSlice({
  name: "progress",
  initialState: {},
  reducers: {
    attempted(records, { payload }) {
      records[payload.puzzleId] = recordAttempt(records[payload.puzzleId], payload);
    },
  },
});

export const { attempted } = progressSlice.actions;
export const selectProgress = progressSlice.selectSlice;

export const storedProgress = storedRecord({
  slice: progressSlice,
  schemaOf: () => PROGRESS_RECORD,
  merge: mergeRecords,
  isProgress: true,
});
