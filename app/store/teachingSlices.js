import { createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { LIMITS } from "../../modules/scheme/index.js";
import { storedRecord } from "./persistence/storedRecord.js";

/** Far more than a page holds, so that a text which is too long is kept until it is shortened. */
export const LONGEST_TEXT = 5000;

const MOST_KEPT = 50;
const TITLE = v.pipe(v.string(), v.maxLength(LIMITS.nameLength));
const TEXT = v.pipe(v.string(), v.maxLength(LONGEST_TEXT));

/** What a teacher entered in the latest forms of one kind, by the id of what each is about. */
function storedForms(name, fields) {
  const slice = createSlice({
    name,
    initialState: {},
    reducers: {
      written(forms, { payload: { id, ...changes } }) {
        forms[id] = { ...forms[id], ...changes };
        const newestFirst = Object.entries(forms).sort(([, a], [, b]) => b.writtenAt - a.writtenAt);
        for (const [oldId] of newestFirst.slice(MOST_KEPT)) delete forms[oldId];
      },
      cleared: (forms, { payload: id }) => void delete forms[id],
    },
  });
  const form = v.object({ ...v.partial(v.object(fields)).entries, writtenAt: v.number() });
  return storedRecord({ slice, schemaOf: () => form });
}

export const storedWorksheets = storedForms("worksheets", { title: TITLE, text: TEXT });

export const storedTaskForms = storedForms("taskForms", {
  title: TITLE,
  ticks: v.record(v.string(), v.boolean()),
  prompts: v.record(v.string(), TEXT),
  own: v.array(
    v.object({ isOn: v.boolean(), prompt: TEXT, right: TEXT, wrong: TEXT, isLit: v.boolean() }),
  ),
  movable: v.array(v.string()),
  hidden: v.array(v.string()),
  varied: v.nullable(v.string()),
});

export const { written: worksheetWritten } = storedWorksheets.slice.actions;
export const { written: taskFormWritten, cleared: taskFormCleared } = storedTaskForms.slice.actions;
