import { lazyScreen } from "../components/lazyScreen.jsx";
import { loadCourse } from "../loadPart.js";

const PuzzlesScreen = lazyScreen(loadCourse, "PuzzlesScreen", { tab: true });

/** The home screen's tabs in order, by route name. Their titles are `shell:titles.<name>`. */
export const TABS = {
  examples: { icon: "albums", getScreen: () => require("../screens/ExamplesScreen.jsx").default },
  studio: { icon: "prism", getScreen: () => require("../screens/StudioScreen.jsx").default },
  puzzles: { icon: "extension-puzzle", getScreen: () => PuzzlesScreen },
  settings: { icon: "settings", getScreen: () => require("../screens/SettingsScreen.jsx").default },
};
