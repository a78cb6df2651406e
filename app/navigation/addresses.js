import { getPathFromState, getStateFromPath } from "@react-navigation/native";

import { TABS } from "./tabs.js";

const PAGES = {
  initialRouteName: "home",
  screens: {
    home: {
      path: "",
      screens: Object.fromEntries(Object.keys(TABS).map((name) => [name, name])),
    },
    example: "examples/:id",
    editor: "editor",
    design: "editor/lens",
    viewer: "editor/3d",
    present: "present/:id",
    presentLesson: "course/:id/present",
    worksheet: "worksheet/:id",
    puzzle: "puzzles/:id",
    course: "course",
    lesson: "course/:id",
    practice: "practice/:id/:seed?/:syllabus?",
    tasks: "tasks",
    task: "tasks/:id",
    answers: "tasks/:id/answers",
    newTask: "new-task/:id",
    bundledTask: "new-task/:kind/:id",
    tryTask: "try-task",
    arrival: "opening",
    about: "about",
  },
};

// These lie on the editor, which guards the unsaved work that they show.
const ON_EDITOR = ["viewer", "design"];

/** The tab that Back leads to from a page that was opened by its address, by the address's first part. */
const TAB_UNDER = {
  examples: "examples",
  course: "examples",
  practice: "examples",
  editor: "studio",
  tasks: "studio",
  puzzles: "puzzles",
  about: "settings",
};

function withScreensUnder([home, screen], page) {
  if (!screen) return [home];
  const tab = TAB_UNDER[page.split("/")[0]];
  return [
    tab ? { ...home, state: { routes: [{ name: tab }] } } : home,
    ...(ON_EDITOR.includes(screen.name) ? [{ name: "editor" }] : []),
    screen,
  ];
}

/**
 * Keeps the browser's address in step with the screen. The screen goes in the query, as in
 * `?page=examples/tessar`, so that any static host serves it from any folder without rewrites.
 */
export function createAddresses(sitePath) {
  return {
    enabled: sitePath !== null,
    prefixes: [],
    config: PAGES,
    getPathFromState(state, config) {
      const [page] = getPathFromState(state, config).slice(1).split("?");
      return page ? `${sitePath}?page=${page}` : sitePath;
    },
    getStateFromPath(path, config) {
      const page = new URLSearchParams(path.split("?")[1]).get("page");
      const state = page ? getStateFromPath(page, config) : undefined;
      return state && { routes: withScreensUnder(state.routes, page) };
    },
  };
}
