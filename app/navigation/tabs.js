/** The home screen's tabs in order, by route name. Their titles are `shell:titles.<name>`. */
export const TABS = {
  examples: { icon: "albums", getScreen: () => require("../screens/ExamplesScreen.jsx").default },
  studio: { icon: "prism", getScreen: () => require("../screens/StudioScreen.jsx").default },
  puzzles: {
    icon: "extension-puzzle",
    getScreen: () => require("../screens/PuzzlesScreen.jsx").default,
  },
  settings: { icon: "settings", getScreen: () => require("../screens/SettingsScreen.jsx").default },
};
