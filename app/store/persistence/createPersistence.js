import { createAction } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";

import { createRecord, withChanges } from "./createRecord.js";
import { KEY_PREFIX } from "./keys.js";
import { problemFound } from "./problemsSlice.js";

const changedElsewhere = createAction("persistence/changedElsewhere");

function adoptChanges(state, action) {
  if (!changedElsewhere.match(action)) return state;
  const { name, changes } = action.payload;
  return { ...state, [name]: withChanges(state[name], changes) };
}

function keepSlice({ slice, label, ...rules }, storage, dispatch) {
  const { name } = slice;
  const key = KEY_PREFIX + name;
  const record = createRecord({ storage, key, defaults: slice.getInitialState(), ...rules });
  let failing = false;

  // A refresh that fails loses nothing: the next write reads the record again.
  const refresh = () =>
    record.refresh((changes) => dispatch(changedElsewhere({ name, changes }))).catch(() => {});

  async function save(state) {
    try {
      if (await record.save(state[name])) await refresh();
      failing = false;
    } catch {
      if (!failing) dispatch(problemFound(`Your ${label} could not be stored on this device.`));
      failing = true;
    }
  }

  return { name, key, label, load: record.load, save, refresh };
}

async function loadAll(keepers, dispatch) {
  const records = await Promise.all(keepers.map(({ load }) => load()));
  const labels = keepers.filter((_, i) => records[i].damaged).map(({ label }) => label);
  if (labels.length > 0) {
    const what = labels.length > 2 ? "stored data" : labels.join(" or ");
    const problem = `Sundog could not read your ${what}, and started from defaults.`;
    dispatch(problemFound(`${problem} Nothing was erased.`));
  }
  return Object.fromEntries(keepers.map(({ name }, i) => [name, records[i].entries]));
}

/**
 * Persists the `kept` slices with redux-persist. On its own, that library writes defaults over a
 * record it failed to read, and one tab's state over another's. So it is handed a storage engine
 * that gives each slice a guarded record under a key of its own.
 */
export function createPersistence({ reducer, kept, storage, dispatch }) {
  const keepers = kept.map((rules) => keepSlice(rules, storage, dispatch));
  const engine = {
    getItem: () => loadAll(keepers, dispatch),
    setItem: (_, state) => Promise.all(keepers.map(({ save }) => save(state))),
  };
  const config = {
    key: "root",
    storage: engine,
    whitelist: kept.map(({ slice }) => slice.name),
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  return {
    reducer: persistReducer(config, (state, action) =>
      reducer(adoptChanges(state, action), action),
    ),
    followOtherTabs: () =>
      storage.onOutsideChange((changedKey) => {
        for (const { key, refresh } of keepers) if ([key, null].includes(changedKey)) refresh();
      }),
  };
}
