import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { LIMITS } from "../../modules/scheme/index.js";
import { storedRecord } from "./persistence/storedRecord.js";

/** Far more than a page holds, so that a text which is too long is kept until it is shortened. */
export const LONGEST_TEXT = 5000;

const MOST_KEPT = 50;

const WORDS = v.object({
  title: v.optional(v.pipe(v.string(), v.maxLength(LIMITS.nameLength))),
  text: v.optional(v.pipe(v.string(), v.maxLength(LONGEST_TEXT))),
  writtenAt: v.number(),
});

/** What a teacher wrote on the latest worksheets, by the id of each one's scheme. */
const worksheetsSlice = createSlice({
  name: "worksheets",
  initialState: {},
  reducers: {
    worksheetWritten(worksheets, { payload: { schemeId, ...words } }) {
      worksheets[schemeId] = { ...worksheets[schemeId], ...words };
      const newestFirst = Object.entries(worksheets).sort(
        ([, a], [, b]) => b.writtenAt - a.writtenAt,
      );
      for (const [id] of newestFirst.slice(MOST_KEPT)) delete worksheets[id];
    },
  },
});

export const { worksheetWritten } = worksheetsSlice.actions;

export const storedWorksheets = storedRecord({ slice: worksheetsSlice, schemaOf: () => WORDS });
