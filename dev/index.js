// The app on stand-ins, which never touches real storage. For example:
//   EXPO_PUBLIC_STAND_INS=failing-writes npm run dev:stand-ins
import { registerRootComponent } from "expo";

import App from "../app/App.jsx";
import { puzzles } from "../app/content/puzzles/index.js";
import { createServices } from "../app/services/index.js";
import { createFailingStorage, withRoomFor } from "./failingStorage.js";
import { createMemoryStorage } from "./memoryStorage.js";
import { withoutGpu } from "./noGpu.jsx";
import { solvedProgress } from "./solvedProgress.js";

// A few examples fill it.
const SMALL_STORAGE_CHARACTERS = 10_000;

const failingWhen =
  (fails) =>
  ({ storage }) => ({ storage: createFailingStorage(storage, fails) });

/** Each takes the services so far, and gives those that it replaces. */
const STAND_INS = {
  "failing-reads": failingWhen((operation) => operation === "read"),
  "failing-writes": failingWhen((operation) => operation === "write"),
  "small-storage": ({ storage }) => ({ storage: withRoomFor(storage, SMALL_STORAGE_CHARACTERS) }),
  "erasable-storage": ({ storage }) => ({
    storage: { ...storage, isPersistent: async () => false },
  }),
  "solved-puzzles": () => ({
    storage: createMemoryStorage(new Map(Object.entries(solvedProgress(puzzles)))),
  }),
  "no-gpu": ({ viewer }) => ({ viewer: withoutGpu(viewer) }),
};

const services = { ...createServices(), storage: createMemoryStorage() };

for (const name of process.env.EXPO_PUBLIC_STAND_INS?.match(/[\w-]+/g) ?? []) {
  if (!STAND_INS[name]) throw new Error(`Stand-ins are: ${Object.keys(STAND_INS).join(", ")}`);
  Object.assign(services, STAND_INS[name](services));
}

registerRootComponent(function SundogWithStandIns() {
  return <App services={services} />;
});
