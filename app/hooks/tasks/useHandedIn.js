import { useStore } from "react-redux";

import { LIMITS } from "../../../modules/scheme/index.js";
import { findClasswork, sortAnswers } from "../../../modules/tasks/index.js";
import { say } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import { changeAnswers, savedTasks } from "../../store/taskStores.js";

/** `find(texts)` gives what they hold. `add(taskId, found)` stores it, and gives `{count, notes}`. */
export function useHandedIn() {
  const store = useStore();
  const { compute } = useServices();

  function titleOf(id) {
    const entry = savedTasks.selectEntries(store.getState())[id];
    return entry?.isOwn ? entry.title : null;
  }

  return {
    titleOf,
    // One link is read sooner than the other thread starts.
    find: async (texts) =>
      texts.length === 1 && texts[0].text.length <= LIMITS.linkLength
        ? findClasswork(texts)
        : compute.run("findClasswork", texts),

    async add(taskId, found) {
      let sorted;
      await store.dispatch(
        changeAnswers(taskId, (known) => {
          sorted = sortAnswers(found, taskId, { known, titleOf });
          return [...known, ...sorted.added];
        }),
      );
      return { count: sorted.added.length, notes: sorted.notes.map((note) => say(note)) };
    },
  };
}
