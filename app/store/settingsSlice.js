import { createSelector, createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

import { SIGN_CONVENTIONS } from "../../modules/text/index.js";
import { storedRecord } from "./persistence/storedRecord.js";

/** Each setting that is one of a few values. The first is the default, unless SETTINGS says otherwise. */
export const SETTING_CHOICES = {
  textScale: ["auto", "large"],
  angleUnit: ["deg", "rad"],
  lengthUnit: ["mm", "cm"],
  signConvention: SIGN_CONVENTIONS,
  wavelengthDisplay: ["colour", "labelled"],
  catalogSort: ["category", "title"],
  librarySort: ["recent", "name"],
  paper: ["a4", "letter"],
  ground: ["black", "white"],
  syllabus: ["all", "gcse", "cbse10", "cbse12", "ap", "aLevel", "ib"],
};

const choiceSettings = Object.entries(SETTING_CHOICES).map(([name, values]) => [
  name,
  v.optional(v.picklist(values), values[0]),
]);

/** Every setting, with what it may hold and its default. */
const SETTINGS = {
  ...Object.fromEntries(choiceSettings),
  // Until the user chooses, the language is the device's, and the sign convention is the language's.
  language: v.nullish(v.string(), null),
  signConvention: v.nullish(v.picklist(SIGN_CONVENTIONS), null),
  // A route name. Sundog 1.0.0 wrote it with a capital.
  lastTab: v.optional(v.pipe(v.string(), v.toLowerCase()), "examples"),
  snapping: v.optional(v.boolean(), true),
  dismissedHints: v.optional(v.array(v.string()), []),
  // When the user last made a backup, or declined one.
  backupDecidedAt: v.optional(v.number(), 0),
};

/** A setting that only a newer release knows is kept as it is. */
const settingSchema = (name) => (Object.hasOwn(SETTINGS, name) ? SETTINGS[name] : v.unknown());

export const settingsSlice = createSlice({
  name: "settings",
  initialState: v.getDefaults(v.object(SETTINGS)),
  reducers: {
    settingsChanged: (settings, { payload }) => void Object.assign(settings, payload),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectUnits = createSelector(
  [(state) => state.settings.angleUnit, (state) => state.settings.lengthUnit],
  (angleUnit, lengthUnit) => ({ angleUnit, lengthUnit }),
);

export const storedSettings = storedRecord({
  slice: settingsSlice,
  schemaOf: settingSchema,
  // These two are about this device, and not choices that the user made.
  toBackup: ({ lastTab, backupDecidedAt, ...chosen }) => chosen,
});
