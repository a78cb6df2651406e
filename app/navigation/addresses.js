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
    presentLesson: "course/:id/present/:step?",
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
    arrival: "opening",
    about: "about",
  },
};

// The editor guards the unsaved work that the 3D view and Lens design show.
const SCREEN_UNDER = { viewer: "editor", design: "editor", presentLesson: "course" };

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
    ...(SCREEN_UNDER[screen.name] ? [{ name: SCREEN_UNDER[screen.name] }] : []),
    screen,
  ];
}

/** A task that is being tried is not stored, so it takes the address of the screen that it came from. */
function withoutTrial(state) {
  const routes = state.routes.filter(({ name }) => name !== "tryTask");
  return { ...state, routes, index: routes.length - 1 };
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
      const [page] = getPathFromState(withoutTrial(state), config).slice(1).split("?");
      return page ? `${sitePath}?page=${page}` : sitePath;
    },
    getStateFromPath(path, config) {
      const page = new URLSearchParams(path.split("?")[1]).get("page");
      const state = page ? getStateFromPath(page, config) : undefined;
      return state && { routes: withScreensUnder(state.routes, page) };
    },
  };
}
