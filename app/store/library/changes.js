// Every change to the saved schemes. Each settles only once storage has, and rejects if it failed.
import { SCHEME_NAME, SchemeError, serializeScheme } from "../../../modules/scheme/index.js";
import {
  editorClosed,
  schemeSaved,
  selectHasChanges,
  selectOpenings,
  selectScheme,
} from "../editorSlice.js";
import { contentOf } from "./entries.js";
import { entriesStored, entryRemoved, selectEntries } from "./librarySlice.js";
import { copyName, firstName, untitledName } from "./names.js";

/** Makes a thunk creator of `change(tools, ...arguments)`, which runs with the shelf to itself. */
const libraryChange =
  (change) =>
  (...values) =>
  (dispatch, getState, { shelf, newId }) =>
    shelf.inTurn(() =>
      change({ dispatch, getState, shelf, newId, entries: selectEntries(getState()) }, ...values),
    );

export function asNewScheme(scheme, id) {
  const now = new Date().toISOString();
  return { ...scheme, id, createdAt: now, updatedAt: now, previewPng: "" };
}

// `updatedAt` tells one save from the next, so it moves on even when the clock has not.
function touched(scheme) {
  const time = Math.max(Date.now(), Date.parse(scheme.updatedAt) + 1);
  return { ...scheme, updatedAt: new Date(time).toISOString() };
}

async function store({ dispatch, shelf }, scheme, old) {
  const entry = await shelf.write(scheme, old);
  dispatch(entriesStored([entry]));
  return { ...scheme, previewPng: entry.previewPng };
}

async function storeEdited(tools, scheme) {
  const { shelf, newId, entries } = tools;
  const old = await shelf.read(scheme.id);
  const isCopy = Boolean(old?.updatedAt) && old.updatedAt !== scheme.updatedAt;
  if (isCopy) {
    const name = scheme.name === old.name ? copyName(scheme.name, entries) : scheme.name;
    return { isCopy, scheme: await store(tools, asNewScheme({ ...scheme, name }, newId())) };
  }
  const name = old ? scheme.name : firstName(scheme.name, entries);
  return { isCopy, scheme: await store(tools, touched({ ...scheme, name }), old) };
}

/** Saves the editor's scheme. If another tab has saved it meanwhile, this one `isCopy`. */
export const saveOpenScheme = libraryChange(async (tools) => {
  const { dispatch, getState } = tools;
  const opening = selectOpenings(getState());
  const { scheme, isCopy } = await storeEdited(tools, selectScheme(getState()));
  if (selectOpenings(getState()) === opening) dispatch(schemeSaved(scheme));
  return { name: scheme.name, isCopy };
});

// The editor keeps its last scheme for the browser's Forward button.
function closeIfStale({ dispatch, getState }, id) {
  const state = getState();
  if (selectScheme(state)?.id === id && !selectHasChanges(state)) dispatch(editorClosed());
}

export const renameScheme = libraryChange(async (tools, id, name) => {
  const old = await tools.shelf.read(id);
  const { scheme, problem } = old ? contentOf(old) : { problem: "It has been deleted." };
  if (problem) throw new SchemeError(problem);
  await store(tools, touched({ ...scheme, name }), old);
  closeIfStale(tools, id);
});

export const duplicateScheme = libraryChange((tools, scheme) =>
  store(
    tools,
    asNewScheme({ ...scheme, name: copyName(scheme.name, tools.entries) }, tools.newId()),
  ),
);

export const deleteScheme = libraryChange(async (tools, entry) => {
  await tools.shelf.remove(entry);
  tools.dispatch(entryRemoved(entry.id));
  closeIfStale(tools, entry.id);
});

export const importScheme = libraryChange((tools, scheme) => {
  const name = scheme.name === SCHEME_NAME.fallback ? untitledName(tools.entries) : scheme.name;
  return store(tools, asNewScheme({ ...scheme, name }, tools.newId()));
});

const withoutId = (scheme) => serializeScheme({ ...scheme, id: "" });

/** Adds each scheme of a backup that is not here already, all or none, and says how many. */
export const restoreBackup = libraryChange(async ({ dispatch, shelf, newId, entries }, schemes) => {
  const dates = new Set(schemes.map(({ createdAt }) => createdAt));
  const lookalikes = entries.filter(({ createdAt }) => dates.has(createdAt));
  const present = new Set(
    lookalikes.flatMap((entry) => contentOf(entry).scheme ?? []).map(withoutId),
  );
  const missing = schemes.filter((scheme) => present.size === 0 || !present.has(withoutId(scheme)));
  const added = [];
  try {
    for (const scheme of missing) added.push(await shelf.write({ ...scheme, id: newId() }));
  } catch (error) {
    await Promise.allSettled(added.map(shelf.remove));
    throw error;
  }
  dispatch(entriesStored(added));
  return added.length;
});
