import { createSlice } from "@reduxjs/toolkit";

/** Each setting that is one of a few values, with their labels. The first is the default. */
export const SETTING_CHOICES = {
  textScale: { auto: "Auto", large: "Large" },
  angleUnit: { deg: "Degrees", rad: "Radians" },
  wavelengthDisplay: { colour: "Colour", labelled: "Colour and nm" },
  catalogSort: { category: "Category", title: "A–Z" },
  lastTab: { Examples: "Examples", Studio: "Studio", Puzzles: "Puzzles", Settings: "Settings" },
};

const firstChoices = Object.entries(SETTING_CHOICES).map(([name, choices]) => [
  name,
  Object.keys(choices)[0],
]);

export const settingsSlice = createSlice({
  name: "settings",
  initialState: { ...Object.fromEntries(firstChoices), snapping: true, dismissedHints: [] },
  reducers: {
    settingsChanged: (settings, { payload }) => void Object.assign(settings, payload),
  },
});

export const { settingsChanged } = settingsSlice.actions;
