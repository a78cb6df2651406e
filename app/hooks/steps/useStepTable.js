import { useMemo } from "react";

import { areSameValues, withValues } from "../../../modules/steps/index.js";
import { useQuantities } from "../compute/useQuantities.js";

const NONE = [];

/** The table of a play, with what each of its `cells` shows; null for any other kind of step. */
export function useStepTable({ step, draft, values, setValues, changeDraft, setInDraft }) {
  const { columns = NONE } = step;
  const { rows = NONE } = draft;
  // Typing changes the rows, but not what has to be measured for them.
  const settings = JSON.stringify(rows.map((row) => row.values));
  const layouts = useMemo(
    () => JSON.parse(settings).map((it) => withValues(step, it).elements),
    [step, settings],
  );
  const formulas = useMemo(
    () => columns.map(({ value, isAsked }) => (isAsked ? 0 : value)),
    [columns],
  );
  const readings = useQuantities(formulas, layouts, step.scheme.elements);
  if (columns === NONE) return null;

  const isRecorded = !Array.isArray(step.rows);
  return {
    cells: rows.map(({ cells }, row) =>
      columns.map(({ isAsked }, i) => (isAsked ? cells[i] : readings[row][i])),
    ),
    isRecorded,
    toRecord: isRecorded ? step.rows - rows.length : 0,
    isRepeat: rows.some((row) => areSameValues(row.values, values)),
    record: () => changeDraft({ rows: [...rows, { values, cells: columns.map(() => null) }] }),
    canUndo: rows.length > 0,
    undo: isRecorded ? () => changeDraft({ rows: rows.slice(0, -1) }) : null,
    showRow: (row) => setValues(rows[row].values),
    fill: (row, column, value) => setInDraft(["rows", row, "cells", column], value),
  };
}
