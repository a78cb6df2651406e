import { createSelector, createSlice } from "@reduxjs/toolkit";
import * as v from "valibot";

/** Each setting that is one of a few values, with their labels. The first is the default. */
export const SETTING_CHOICES = {
  textScale: { auto: "Auto", large: "Large" },
  angleUnit: { deg: "Degrees", rad: "Radians" },
  lengthUnit: { mm: "Millimetres", cm: "Centimetres" },
  wavelengthDisplay: { colour: "Colour", labelled: "Colour and nm" },
  catalogSort: { category: "Category", title: "A–Z" },
  librarySort: { recent: "Recent", name: "A–Z" },
};

const choiceSettings = Object.entries(SETTING_CHOICES).map(([name, choices]) => {
  const values = Object.keys(choices);
  return [name, v.optional(v.picklist(values), values[0])];
});

/** Every setting, with what it may hold and its default. */
const SETTINGS = {
  ...Object.fromEntries(choiceSettings),
  // A route name. Sundog 1.0.0 wrote it with a capital.
  lastTab: v.optional(v.pipe(v.string(), v.toLowerCase()), "examples"),
  snapping: v.optional(v.boolean(), true),
  dismissedHints: v.optional(v.array(v.string()), []),
};

/** A setting that only a newer release knows is kept as it is. */
export const settingSchema = (name) =>
  Object.hasOwn(SETTINGS, name) ? SETTINGS[name] : v.unknown();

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
