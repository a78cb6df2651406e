import { createSelector, createSlice } from "@reduxjs/toolkit";

const byId = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));

/** The saved schemes, as they are in storage. `status` is "loading", "ready" or "failed". */
export const librarySlice = createSlice({
  name: "library",
  initialState: { status: "loading", entries: {} },
  reducers: {
    libraryRead: (_, { payload }) => ({ status: "ready", entries: byId(payload) }),
    libraryFailed: (library) => void (library.status = "failed"),
    entriesStored: (library, { payload }) => void Object.assign(library.entries, byId(payload)),
    entryRemoved: (library, { payload }) => void delete library.entries[payload],
  },
});

const { libraryRead, libraryFailed } = librarySlice.actions;
export const { entriesStored, entryRemoved } = librarySlice.actions;

export const selectLibraryStatus = (state) => state.library.status;

// An entry too damaged to have a date comes first, where it is seen.
const dateOf = (entry) => entry.updatedAt || "9999";
const newestFirst = (a, b) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b));

export const selectEntries = createSelector(
  (state) => state.library.entries,
  (entries) => Object.values(entries).sort(newestFirst),
);

export const loadLibrary =
  () =>
  (dispatch, _, { shelf }) =>
    shelf.inTurn(() =>
      shelf
        .readAll()
        .then(libraryRead, () => libraryFailed())
        .then(dispatch),
    );

/** Loads the library and keeps it in step with other tabs, until the result is called. */
export const followLibrary =
  () =>
  (dispatch, _, { shelf }) => {
    const reread = async (id) => {
      const entry = await shelf.read(id);
      dispatch(entry ? entriesStored([entry]) : entryRemoved(id));
    };
    dispatch(loadLibrary());
    return shelf.onOutsideChange((id) => {
      if (id === null) dispatch(loadLibrary());
      else shelf.inTurn(() => reread(id)).catch(() => dispatch(loadLibrary()));
    });
  };
